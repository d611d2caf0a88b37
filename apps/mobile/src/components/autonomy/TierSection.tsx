import { type AutonomyTier, autonomyTierSchema, evaluatePolicy } from '@pennant/shared';
import { useTranslation } from 'react-i18next';

import { useUpdateAutonomy } from '../../hooks/use-update-autonomy';
import { getErrorMessage } from '../../services/error-message';
import { Banner } from '../ui/Banner';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { OutcomeChip } from './OutcomeChip';

/** One category for each group that the policy treats alike. */
const GROUP_CATEGORIES = ['read', 'edit', 'other', 'credential'] as const;

/** Shows only the tier that the server has confirmed. */
export function TierSection({ serverId, tier }: { serverId: string; tier: AutonomyTier }) {
  const { t } = useTranslation('autonomy');
  const updateAutonomy = useUpdateAutonomy(serverId);
  const pendingTier = updateAutonomy.isPending ? updateAutonomy.variables.tier : undefined;

  return (
    <Section label={t('title')} hint={tier === 'medium' ? undefined : t(`tierHint.${tier}`)}>
      <SegmentedControl
        label={t('title')}
        options={autonomyTierSchema.options.map((value) => ({
          value,
          label: t(`tier.${value}`),
          isPending: value === pendingTier,
        }))}
        value={tier}
        disabled={updateAutonomy.isPending}
        onChange={(value) => updateAutonomy.mutate({ tier: value })}
      />
      {updateAutonomy.error && (
        <Banner tone="danger" title={t('tierNotSaved')} message={getErrorMessage(updateAutonomy.error)} />
      )}
      <ListGroup>
        {GROUP_CATEGORIES.map((category) => {
          const decision = evaluatePolicy({
            category,
            tier,
            gateEnabled: false,
            spendUsd: 0,
            spendCapUsd: null,
          });
          return (
            <ListRow
              key={category}
              title={t(`group.${category}`)}
              value={
                <OutcomeChip approvalReason={decision.requiresApproval ? decision.approvalReason : null} />
              }
            />
          );
        })}
      </ListGroup>
      {tier === 'medium' && <Banner title={t('mediumRiskTitle')} message={t('mediumRisk')} />}
    </Section>
  );
}
