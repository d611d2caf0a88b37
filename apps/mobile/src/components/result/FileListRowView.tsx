import type { ChangedFile } from '@pennant/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FileDiffState } from '../../hooks/use-file-diffs';
import { getErrorMessage } from '../../services/error-message';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { DiffLine } from '../diff/DiffLine';
import { DiffNotice } from '../diff/DiffNotice';
import { revealHiddenCharacters } from '../diff/hidden-characters';
import { LineCounts } from '../diff/LineCounts';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { FileListRow } from './result-rows';

interface FileHeaderProps {
  file: ChangedFile;
  isExpanded: boolean;
  onToggle: (path: string) => void;
}

const FileHeader = memo(function FileHeader({ file, isExpanded, onToggle }: FileHeaderProps) {
  const { t } = useTranslation('result');
  const styles = useStyles();
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => onToggle(file.path)}
      style={[styles.header, isExpanded && styles.expandedHeader]}
    >
      <View style={styles.path}>
        <Text variant="code">{revealHiddenCharacters(file.path)}</Text>
        {(file.changeType === 'deleted' || file.changeType === 'renamed') && (
          <Text variant="secondary" color="textTertiary">
            {t(`changeType.${file.changeType}`, { previousPath: file.previousPath })}
          </Text>
        )}
      </View>
      {file.isBinary ? (
        <Text variant="secondary" color="textTertiary">
          {t('binary')}
        </Text>
      ) : (
        <LineCounts added={file.added} removed={file.removed} />
      )}
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} />
    </Touchable>
  );
});

function DiffStatus({ state: { diff, error, retry } }: { state: FileDiffState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (diff) {
    return <DiffNotice diff={diff} />;
  }
  return (
    <View style={styles.status}>
      {error ? (
        <Banner
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: t('retry'), onPress: retry }}
        />
      ) : (
        <>
          <Skeleton width="80%" />
          <Skeleton width="55%" />
        </>
      )}
    </View>
  );
}

interface FileListRowViewProps {
  row: FileListRow;
  isFirst: boolean;
  isLast: boolean;
  onToggle: (path: string) => void;
}

/** Each row draws its share of the list's border, because a virtualized list has no container around its rows. */
export function FileListRowView({ row, isFirst, isLast, onToggle }: FileListRowViewProps) {
  const styles = useStyles();
  return (
    <View style={styles.inset}>
      <View
        style={[
          styles.row,
          row.type === 'file' && styles.fileRow,
          isFirst && styles.firstRow,
          isLast && styles.lastRow,
        ]}
      >
        {row.type === 'file' && (
          <FileHeader file={row.file} isExpanded={row.isExpanded} onToggle={onToggle} />
        )}
        {row.type === 'line' && (
          <DiffLine row={row.row} path={row.path} gutterDigitCount={row.gutterDigitCount} />
        )}
        {row.type === 'status' && <DiffStatus state={row.state} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  inset: { paddingHorizontal: SPACING.lg, backgroundColor: colors.background },
  row: {
    overflow: 'hidden',
    borderLeftWidth: SIZES.hairline,
    borderRightWidth: SIZES.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  fileRow: { borderTopWidth: SIZES.hairline },
  firstRow: { borderTopLeftRadius: RADIUS.list, borderTopRightRadius: RADIUS.list },
  lastRow: {
    borderBottomWidth: SIZES.hairline,
    borderBottomLeftRadius: RADIUS.list,
    borderBottomRightRadius: RADIUS.list,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  expandedHeader: { borderBottomWidth: SIZES.hairline, borderBottomColor: colors.divider },
  path: { flex: 1 },
  status: { gap: SPACING.sm, padding: SPACING.md },
}));
