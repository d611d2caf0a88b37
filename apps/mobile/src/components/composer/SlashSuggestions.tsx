import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useServerQuery } from '../../hooks/use-server-query';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { filterSlashCommands } from './slash-commands';

const MAX_WINDOW_HEIGHT_FRACTION = 0.2;
const MAX_SUGGESTION_COUNT = 30;
const STALE_TIME_MS = 60_000;

interface SlashSuggestionsProps {
  serverId: string;
  sessionId: string;
  query: string;
  onSelect: (name: string) => void;
}

export function SlashSuggestions({ serverId, sessionId, query, onSelect }: SlashSuggestionsProps) {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const { data = [] } = useServerQuery(
    serverId,
    'listSlashCommands',
    { params: { id: sessionId } },
    { staleTime: STALE_TIME_MS },
  );
  const commands = filterSlashCommands(data, query).slice(0, MAX_SUGGESTION_COUNT);

  return commands.length === 0 ? null : (
    <ScrollView keyboardShouldPersistTaps="always" style={{ maxHeight }}>
      {commands.map(({ name, argumentHint, description }) => (
        <Touchable key={name} onPress={() => onSelect(name)} style={styles.suggestion}>
          <Text variant="codeStrong" numberOfLines={1}>
            {`/${name} `}
            <Text variant="code" color="textTertiary">
              {argumentHint}
            </Text>
          </Text>
          <Text variant="secondary" color="textTertiary" numberOfLines={1}>
            {description}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
