import { Fragment, memo } from 'react';
import { Circle, Path, Rect, Text as SvgText } from 'react-native-svg';

import { useTheme } from '../../theme/theme';
import { FONTS } from '../../theme/typography';
import { LABEL_FONT_SIZE, layOutLabels } from './graph-labels';
import { getNodeRadius, type GraphLayout } from './graph-layout';

interface GraphDrawingProps {
  layout: GraphLayout;
  /** Applies to positions only, so nodes and labels keep a readable size at any zoom. */
  scale: number;
  canvasWidth: number;
  selectedKey: string | null;
  colorByProject: Map<string, string>;
}

/** Memoized, so that a pan only moves the enclosing group. */
export const GraphDrawing = memo(function GraphDrawing({
  layout,
  scale,
  canvasWidth,
  selectedKey,
  colorByProject,
}: GraphDrawingProps) {
  const { colors } = useTheme();
  const createPath = (edges: GraphLayout['edges']) =>
    edges
      .map(
        ({ source, target }) =>
          `M${source.x * scale} ${source.y * scale}L${target.x * scale} ${target.y * scale}`,
      )
      .join('');
  const selectedEdges = layout.edges.filter(
    ({ source, target }) => source.key === selectedKey || target.key === selectedKey,
  );

  return (
    <>
      <Path d={createPath(layout.edges)} stroke={colors.textTertiary} strokeOpacity={0.4} />
      <Path d={createPath(selectedEdges)} stroke={colors.text} strokeWidth={2} />
      {layout.nodes.map((node) => (
        <Circle
          key={node.key}
          cx={node.x * scale}
          cy={node.y * scale}
          r={getNodeRadius(node, scale)}
          fill={colorByProject.get(node.item.project)}
          stroke={node.key === selectedKey ? colors.text : colors.outline}
          strokeWidth={node.key === selectedKey ? 3 : 1.5}
        />
      ))}
      {layOutLabels(layout.nodes, scale, selectedKey, canvasWidth).map(
        ({ key, text, x, y, width, height }) => (
          <Fragment key={key}>
            <Rect
              x={x - width / 2}
              y={y - height / 2}
              width={width}
              height={height}
              fill={colors.background}
            />
            <SvgText
              x={x}
              y={y + LABEL_FONT_SIZE / 3}
              textAnchor="middle"
              fontFamily={key === selectedKey ? FONTS.semiBold : FONTS.regular}
              fontSize={LABEL_FONT_SIZE}
              fill={colors.text}
            >
              {text}
            </SvgText>
          </Fragment>
        ),
      )}
    </>
  );
});
