import type { AgentType } from '@pennant/shared';
import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { useServerQuery } from '../../hooks/use-server-query';
import { formatDuration } from '../../locales/format';
import { ContextBar } from '../ui/ContextBar';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** Renders nothing unless the agent has reported its plan's limits. */
export function RateLimitList({ serverId, agentType }: { serverId: string; agentType: AgentType }) {
  const { t } = useTranslation('session');
  const { data = [] } = useServerQuery(serverId, 'listRateLimits', {});
  const rateLimits = data.filter((rateLimit) => rateLimit.agentType === agentType);

  return rateLimits.length === 0 ? null : (
    <ListGroup>
      {rateLimits.map(({ windowMinutes, usedPct, resetsAt }, index) => (
        <ListRow
          key={index}
          title={
            windowMinutes === null
              ? t('rateLimit.unknownWindow')
              : t('rateLimit.window', {
                  duration: formatDuration(moment.duration(windowMinutes, 'minutes').asMilliseconds()),
                })
          }
          subtitle={
            resetsAt === null
              ? undefined
              : t('rateLimit.resets', { duration: formatDuration(moment(resetsAt).diff(moment())) })
          }
          value={<ContextBar percent={usedPct} label={t('rateLimit.used')} />}
        />
      ))}
    </ListGroup>
  );
}
