import type { Session } from '@pennant/shared';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { listPendingRequests } from '../requests/pending-requests';
import { RequestStack } from '../requests/RequestStack';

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
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={() => isKeyboardVisible && scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.area}
    >
      <RequestStack
        key={requestId}
        requests={listPendingRequests(session, serverId, machineName)}
        initialRequestId={requestId}
        style={styles.stack}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 0, flexShrink: 1 },
  stack: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
