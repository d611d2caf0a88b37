import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCopyText } from '../../hooks/use-copy-text';
import { useServerMutation } from '../../hooks/use-server-mutation';
import { formatDateTime } from '../../locales/format';
import { getErrorMessage } from '../../services/error-message';
import { showToast } from '../../stores/toast-store';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { type MenuItem, MenuSheet } from '../ui/MenuSheet';
import { Text } from '../ui/Text';
import type { ScheduleListItem } from './schedule-list-items';

interface ScheduleActionsProps {
  item: ScheduleListItem;
  isOpen: boolean;
  onClose: () => void;
}

export function ScheduleActions({ item: { server, schedule }, isOpen, onClose }: ScheduleActionsProps) {
  const { t } = useTranslation('schedules');
  const navigation = useNavigation();
  const copyText = useCopyText();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const cancelMutation = useServerMutation(server.id, 'cancelSchedule', {
    invalidates: ['listSchedules'],
    onSuccess: () => {
      setIsConfirmOpen(false);
      showToast(t('cancel.done'), 'success');
    },
  });

  const serverId = server.id;
  const sessionId = schedule.lastRun?.sessionId;
  const menuItems: MenuItem[] = [];
  if (sessionId) {
    menuItems.push({
      label: t(schedule.recurrence === 'once' ? 'actions.openSession' : 'actions.openLastSession'),
      icon: MessageSquare,
      onPress: () => navigation.navigate('Session', { serverId, sessionId }),
    });
  }
  if (schedule.status === 'pending') {
    menuItems.push(
      {
        label: t('actions.edit'),
        icon: Pencil,
        onPress: () => navigation.navigate('Launch', { serverId, scheduleId: schedule.id }),
      },
      {
        label: t('actions.cancel'),
        icon: CalendarX,
        isDestructive: true,
        onPress: () => setIsConfirmOpen(true),
      },
    );
  } else {
    menuItems.push({ label: t('actions.copyPrompt'), icon: Copy, onPress: () => copyText(schedule.prompt) });
  }

  return (
    <>
      <MenuSheet isOpen={isOpen} onClose={onClose} title={formatDateTime(schedule.runAt)} items={menuItems}>
        <Text color="textSecondary" numberOfLines={6}>
          {schedule.prompt}
        </Text>
      </MenuSheet>
      <ConfirmSheet
        isDestructive
        isOpen={isConfirmOpen}
        onClose={() => {
          setIsConfirmOpen(false);
          cancelMutation.reset();
        }}
        title={t('cancel.title')}
        message={t('cancel.message')}
        confirmLabel={t('actions.cancel')}
        cancelLabel={t('cancel.keep')}
        isPending={cancelMutation.isPending}
        error={cancelMutation.error ? getErrorMessage(cancelMutation.error) : undefined}
        onConfirm={() => cancelMutation.mutate({ params: { id: schedule.id } })}
      />
    </>
  );
}
