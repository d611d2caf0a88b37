import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { NoteItem } from '../../hooks/use-note-search';
import { getChartColor } from '../../theme/chart-color';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { ListGroup } from '../ui/ListGroup';
import { Text } from '../ui/Text';
import { createGraphLayout, type GraphNode, selectGraphItems } from './graph-layout';
import { GraphCanvas } from './GraphCanvas';
import { NoteSummary } from './NoteSummary';

interface NoteGraphProps {
  matches: NoteItem[];
  recentItems: NoteItem[];
  /** The note that is open beside the graph. With it, one tap opens a node and no summary is shown. */
  openedKey: string | undefined;
  onOpen: (item: NoteItem) => void;
}

export function NoteGraph({ matches, recentItems, openedKey, onOpen }: NoteGraphProps) {
  const { t } = useTranslation('notes');
  const { chartColors } = useTheme();
  const insets = useSafeAreaInsets();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const items = useMemo(() => selectGraphItems(matches, recentItems), [matches, recentItems]);
  const layout = useMemo(() => createGraphLayout(items), [items]);
  const colorByProject = useMemo(() => {
    const projects = [...new Set(layout.nodes.map(({ item }) => item.project))];
    return new Map(projects.map((project, index) => [project, getChartColor(chartColors, index)]));
  }, [layout, chartColors]);

  const selectedNode =
    layout.nodes.find(({ key }) => key === (openedKey ?? selectedKey)) ??
    layout.nodes.find(({ key }) => key === matches[0]?.key);
  if (!selectedNode) {
    return null;
  }
  const selectNode = (node: GraphNode) =>
    openedKey !== undefined || node.key === selectedKey ? onOpen(node.item) : setSelectedKey(node.key);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      // Beside a note, no tab bar lies between the graph and the home indicator.
      contentContainerStyle={[
        styles.content,
        openedKey !== undefined && { paddingBottom: insets.bottom + SPACING.md },
      ]}
    >
      <GraphCanvas
        layout={layout}
        colorByProject={colorByProject}
        selectedNode={selectedNode}
        onSelect={selectNode}
      />
      <View style={styles.legend}>
        {[...colorByProject].slice(0, chartColors.length).map(([project, color], index) => (
          <View key={project} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text variant="secondary" color="textTertiary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {index === chartColors.length - 1 && colorByProject.size > chartColors.length
                ? t('graph.otherProjects')
                : project}
            </Text>
          </View>
        ))}
      </View>
      {items.length > layout.nodes.length && (
        <Text variant="secondary" color="textTertiary" style={styles.notice}>
          {t('graph.limited', { count: layout.nodes.length })}
        </Text>
      )}
      {openedKey === undefined && (
        <ListGroup>
          <NoteSummary item={selectedNode.item} onOpen={onOpen} />
        </ListGroup>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.md },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  swatch: { width: 9, height: 9, borderRadius: RADIUS.pill },
  notice: { textAlign: 'center' },
});
