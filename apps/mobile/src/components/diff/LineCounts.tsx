import { useTranslation } from 'react-i18next';

import { formatCount } from '../../locales/format';
import type { TextVariant } from '../../theme/typography';
import { Text } from '../ui/Text';

interface LineCountsProps {
  added: number;
  removed: number;
  variant?: TextVariant;
}

export function LineCounts({ added, removed, variant = 'secondaryMedium' }: LineCountsProps) {
  const { t } = useTranslation('transcript');
  const hasAdded = added > 0 || removed === 0;
  return (
    <Text variant={variant} aria-label={t('diff.lineCounts', { added, removed })}>
      {hasAdded && <Text variant={variant} color="success">{`+${formatCount(added)}`}</Text>}
      {hasAdded && removed > 0 && ' '}
      {removed > 0 && <Text variant={variant} color="danger">{`−${formatCount(removed)}`}</Text>}
    </Text>
  );
}
