import Maximize from 'lucide-react-native/icons/maximize';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg, { G } from 'react-native-svg';

import { IconButton } from '../ui/IconButton';
import type { GraphLayout, GraphNode } from './graph-layout';
import { findTappedNode, fitViewport, type Size, type Viewport, zoomViewport } from './graph-viewport';
import { GraphDrawing } from './GraphDrawing';

const ZOOM_STEP = 1.5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface GraphCanvasProps {
  layout: GraphLayout;
  colorByProject: Map<string, string>;
  selectedNode: GraphNode;
  onSelect: (node: GraphNode) => void;
}

/** Pans, zooms and selects. A screen reader steps through the nodes by swiping. */
export function GraphCanvas({ layout, colorByProject, selectedNode, onSelect }: GraphCanvasProps) {
  const { t } = useTranslation('notes');
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [movedView, setMovedView] = useState<{ layout: GraphLayout; viewport: Viewport } | null>(null);
  const fittedViewport = useMemo(() => fitViewport(layout.nodes, size), [layout, size]);
  const getViewport = (view: typeof movedView) => (view?.layout === layout ? view.viewport : fittedViewport);
  const viewport = getViewport(movedView);

  function moveViewport(update: (current: Viewport) => Viewport): void {
    setMovedView((view) => ({ layout, viewport: update(getViewport(view)) }));
  }

  function zoomAtCenter(factor: number): void {
    moveViewport((current) => zoomViewport(current, factor, { x: size.width / 2, y: size.height / 2 }));
  }

  function selectAdjacentNode(step: number): void {
    const { nodes } = layout;
    onSelect(nodes[(nodes.indexOf(selectedNode) + step + nodes.length) % nodes.length] ?? selectedNode);
  }

  // The callbacks run on the JavaScript thread, because each zoom level places its labels anew.
  const pan = usePanGesture({
    disableReanimated: true,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      moveViewport((current) => ({ ...current, x: current.x + changeX, y: current.y + changeY })),
  });
  const pinch = usePinchGesture({
    disableReanimated: true,
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      moveViewport((current) => zoomViewport(current, scaleChange, { x: focalX, y: focalY })),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    onActivate: (point) => {
      const node = findTappedNode(layout.nodes, viewport, point);
      if (node) {
        onSelect(node);
      }
    },
  });
  const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);

  return (
    <View style={styles.canvas} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('graph.label', { count: layout.nodes.length })}
          aria-valuetext={t('graph.selection', {
            title: selectedNode.item.title,
            count: selectedNode.neighborKeys.size,
          })}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectAdjacentNode(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          style={{ width: size.width, height: size.height, position: 'absolute' }}
        >
          <Svg width={size.width} height={size.height}>
            <G transform={`translate(${viewport.x} ${viewport.y})`}>
              <GraphDrawing
                layout={layout}
                scale={viewport.scale}
                canvasWidth={size.width}
                selectedKey={selectedNode.key}
                colorByProject={colorByProject}
              />
            </G>
          </Svg>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          icon={ZoomIn}
          iconSize={20}
          label={t('graph.zoomIn')}
          onPress={() => zoomAtCenter(ZOOM_STEP)}
        />
        {viewport !== fittedViewport && (
          <>
            <IconButton
              icon={ZoomOut}
              iconSize={20}
              label={t('graph.zoomOut')}
              onPress={() => zoomAtCenter(1 / ZOOM_STEP)}
            />
            <IconButton
              icon={Maximize}
              iconSize={20}
              label={t('graph.fit')}
              onPress={() => setMovedView(null)}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The canvas takes every drag, so it must leave part of the scrolling content in reach on a small screen.
  canvas: { flex: 1, minHeight: 150, overflow: 'hidden' },
  controls: { position: 'absolute', top: 0, right: 0 },
});
