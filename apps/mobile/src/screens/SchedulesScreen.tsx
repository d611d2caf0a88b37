import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CompactHeader } from '../components/layout/CompactHeader';
import { Screen } from '../components/layout/Screen';
import { createScheduleListItems } from '../components/schedules/schedule-list-items';
import { ScheduleActions } from '../components/schedules/ScheduleActions';
import { ScheduleRow } from '../components/schedules/ScheduleRow';
import { FanOutList } from '../components/servers/FanOutList';
import { EmptyState } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { useFanOutQuery } from '../hooks/use-fan-out-query';

export function SchedulesScreen() {
  const { t } = useTranslation('schedules');
  const navigation = useNavigation();
  const query = useFanOutQuery('listSchedules', {}, { isPolled: true, isStoredOffline: true });
  const items = useMemo(() => createScheduleListItems(query.results), [query.results]);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const selectedItem = items.find(({ key }) => key === selectedKey);

  const addAction = {
    label: t('add'),
    icon: Plus,
    onPress: () => navigation.navigate('Launch', { isScheduled: true }),
  };

  function openMenu(key: string): void {
    setSelectedKey(key);
    setIsMenuOpen(true);
  }

  return (
    <Screen
      header={
        <CompactHeader title={t('title')} actions={items.length > 0 && <IconButton {...addAction} />} />
      }
    >
      <FanOutList
        query={query}
        items={items}
        renderItem={({ item }) => <ScheduleRow item={item} onPress={() => openMenu(item.key)} />}
        emptyState={
          <EmptyState
            artwork="clock"
            title={t('empty.title')}
            message={t('empty.message')}
            action={addAction}
          />
        }
      />
      {selectedItem && (
        <ScheduleActions item={selectedItem} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}
