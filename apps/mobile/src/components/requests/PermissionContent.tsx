import type { PermissionRequest } from '@pennant/shared';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { DiffHeader, DiffView } from '../diff/DiffView';
import { Markdown } from '../ui/Markdown';
import { Text } from '../ui/Text';
import { CommandBlock } from './CommandBlock';
import { containsHiddenCharacters } from './permission-content';

const MAX_WINDOW_HEIGHT_FRACTION = 0.3;

/** The whole command, diff or plan. It scrolls, and says so, when it is taller than its share of the window. */
export const PermissionContent = memo(function PermissionContent({
  permission,
}: {
  permission: PermissionRequest;
}) {
  const { t } = useTranslation('requests');
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const [contentHeight, setContentHeight] = useState(0);
  const isPlan = permission.actionKind === 'plan';
  const hasHiddenCharacters = useMemo(
    () => !isPlan && containsHiddenCharacters(permission),
    [isPlan, permission],
  );
  const { diffs, detail } = permission;

  return (
    <>
      <ScrollView
        nestedScrollEnabled
        persistentScrollbar
        alwaysBounceVertical={false}
        stickyHeaderIndices={diffs.map((_diff, index) => index * 2)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={[styles.content, (isPlan || diffs.length > 0) && styles.outlined, { maxHeight }]}
      >
        {diffs.length > 0 ? (
          diffs.flatMap((diff, index) => [
            <DiffHeader key={`header-${index}`} diff={diff} />,
            <DiffView key={`lines-${index}`} diff={diff} />,
          ])
        ) : isPlan ? (
          <View style={styles.plan}>
            <Markdown markdown={detail} />
          </View>
        ) : (
          <CommandBlock command={detail} />
        )}
      </ScrollView>
      {contentHeight > maxHeight && (
        <Text variant="secondary" color="textTertiary">
          {t('permission.scrollHint')}
        </Text>
      )}
      {hasHiddenCharacters && (
        <Text variant="secondaryMedium" color="danger">
          {t('permission.hiddenCharacters')}
        </Text>
      )}
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 0, borderRadius: RADIUS.control },
  outlined: { borderWidth: SIZES.hairline, borderColor: colors.divider },
  plan: { padding: SPACING.md },
}));
