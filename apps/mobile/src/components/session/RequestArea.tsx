import type { Session } from '@pennant/shared';
import Hand from 'lucide-react-native/icons/hand';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { listPendingRequests } from '../requests/pending-requests';
import { RequestStack } from '../requests/RequestStack';
import { Banner } from '../ui/Banner';

interface RequestAreaProps {
  serverId: string;
  session: Session;
  machineName: string;
  requestId?: string;
  isKeyboardVisible: boolean;
}

/** Takes its height from the transcript, and scrolls when there is none left. Above the keyboard, its buttons stay in view. */
export function RequestArea({
  serverId,
  session,
  machineName,
  requestId,
  isKeyboardVisible,
}: RequestAreaProps) {
  const { t } = useTranslation('requests');
  const scrollViewRef = useRef<ScrollView>(null);
  const requests = listPendingRequests(session, serverId, machineName);
  // A request that arrives after the user minimized the card shows it again.
  const [minimizedRequestIds, setMinimizedRequestIds] = useState<string[]>([]);
  const isMinimized = requests.length > 0 && requests.every(({ id }) => minimizedRequestIds.includes(id));

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={() => isKeyboardVisible && scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.area}
    >
      {isMinimized && (
        <Banner
          icon={Hand}
          message={t('waitingCount', { count: requests.length })}
          action={{ label: t('restore'), onPress: () => setMinimizedRequestIds([]) }}
          style={styles.content}
        />
      )}
      <RequestStack
        key={requestId}
        requests={requests}
        initialRequestId={requestId}
        onMinimize={() => setMinimizedRequestIds(requests.map(({ id }) => id))}
        style={isMinimized ? styles.hidden : styles.content}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 0, flexShrink: 1 },
  content: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm, marginBottom: SPACING.md },
  hidden: { display: 'none' },
});
