import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { useTodayCostUsd } from '../../hooks/use-today-cost';
import { formatUsd } from '../../locales/format';
import { LargeHeader } from '../layout/LargeHeader';
import { IconButton } from '../ui/IconButton';

interface SessionListHeaderProps {
  /** Null hides the summary, when there is no session to count. */
  counts: { waitingCount: number; runningCount: number } | null;
  /** True when no machine is online. */
  isOffline: boolean;
  /** False while the empty state offers the same action. */
  hasLaunchButton: boolean;
  onLaunch: () => void;
}

export function SessionListHeader({ counts, isOffline, hasLaunchButton, onLaunch }: SessionListHeaderProps) {
  const { t } = useTranslation('sessionList');
  const navigation = useNavigation();
  const costUsd = useTodayCostUsd();

  function getSummary(): string | undefined {
    if (isOffline) return t('summaryOffline');
    if (!counts) return undefined;
    return costUsd === null
      ? t('summary', counts)
      : t('summaryWithCost', { ...counts, cost: formatUsd(costUsd) });
  }

  return (
    <LargeHeader
      title={t('title')}
      subtitle={getSummary()}
      actions={
        <>
          <IconButton
            icon={Search}
            label={t('actions.search')}
            onPress={() => navigation.navigate('SessionSearch')}
          />
          <IconButton
            icon={CalendarClock}
            label={t('actions.schedules')}
            onPress={() => navigation.navigate('Schedules')}
          />
          {hasLaunchButton && (
            <IconButton icon={Plus} variant="primary" label={t('actions.launch')} onPress={onLaunch} />
          )}
        </>
      }
    />
  );
}
