import { MAX_NAME_LENGTH } from '@pennant/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompactHeader } from '../components/layout/CompactHeader';
import { Screen } from '../components/layout/Screen';
import { SessionSearchResults } from '../components/session-list/SessionSearchResults';
import { SearchField } from '../components/ui/SearchField';
import { useDebouncedValue } from '../hooks/use-debounced-value';
import { SPACING } from '../theme/metrics';

export function SessionSearchScreen() {
  const { t } = useTranslation('sessionList');
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim().slice(0, MAX_NAME_LENGTH));

  return (
    <Screen header={<CompactHeader title={t('search.title')} />}>
      <View style={styles.field}>
        <SearchField autoFocus label={t('search.label')} value={text} onChangeText={setText} />
      </View>
      <SessionSearchResults searchText={searchText} />
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs } });
