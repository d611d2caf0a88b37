import type { ApprovalReason } from '@pennant/shared';
import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '../ui/StatusChip';

/** A null `approvalReason` means that the action runs without approval. */
export function OutcomeChip({ approvalReason }: { approvalReason: ApprovalReason | null }) {
  const { t } = useTranslation('autonomy');
  if (approvalReason === null) {
    return <StatusChip tone="success" icon={Check} label={t('outcome.allowed')} />;
  }
  if (approvalReason === 'mandatory_approval') {
    return <StatusChip tone="danger" icon={Lock} label={t('outcome.alwaysAsks')} />;
  }
  return <StatusChip tone="neutral" icon={Hand} label={t('outcome.asks')} />;
}
