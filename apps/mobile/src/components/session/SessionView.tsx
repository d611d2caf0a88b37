import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useServerMutation } from '../../hooks/use-server-mutation';
import { useServer } from '../../hooks/use-servers';
import { useSession } from '../../hooks/use-session';
import { useTranscript } from '../../hooks/use-transcript';
import { getBaseName } from '../../services/path-name';
import { SIZES, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Composer } from '../composer/Composer';
import { CompactHeader } from '../layout/CompactHeader';
import { Screen } from '../layout/Screen';
import { LoadErrorState } from '../servers/LoadErrorState';
import { StaleDataBanner } from '../servers/StaleDataBanner';
import { TranscriptList, type TranscriptListHandle } from '../transcript/TranscriptList';
import { TranscriptSkeleton } from '../transcript/TranscriptSkeleton';
import { RequestArea } from './RequestArea';
import { SessionMenu } from './SessionMenu';
import { SessionStatusBar } from './SessionStatusBar';
import { SpendCapBanner } from './SpendCapBanner';

interface SessionViewProps {
  serverId: string;
  sessionId: string;
  /** The pending request to show first. */
  requestId?: string;
  /** Called after archiving. Defaults to going back. */
  onClose?: () => void;
}

function useMarkSessionRead(serverId: string, sessionId: string, isUnread: boolean) {
  const isFocused = useIsFocused();
  const { mutate: markRead } = useServerMutation(serverId, 'markSessionRead');
  useEffect(() => {
    if (isUnread && isFocused) {
      markRead({ params: { id: sessionId } });
    }
  }, [isFocused, isUnread, markRead, sessionId]);
}

export function SessionView({ serverId, sessionId, requestId, onClose }: SessionViewProps) {
  const { t } = useTranslation('session');
  const styles = useStyles();
  const navigation = useNavigation();
  const machineName = useServer(serverId)?.name ?? '';
  const { session, error: sessionError, refetch: refetchSession } = useSession(serverId, sessionId);
  const transcript = useTranscript(serverId, sessionId);
  const listRef = useRef<TranscriptListHandle>(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  useMarkSessionRead(serverId, sessionId, session?.isUnread === true && transcript.events !== undefined);

  const error = transcript.error ?? sessionError;
  function retryLoading() {
    void refetchSession();
    void transcript.refetch();
  }
  const loadingState = error ? (
    <LoadErrorState
      serverId={serverId}
      error={error}
      onRetry={retryLoading}
      isRetrying={transcript.isFetching}
    />
  ) : (
    <TranscriptSkeleton />
  );

  if (!session) {
    return (
      <Screen header={<CompactHeader title={t('title')} subtitle={machineName} />}>{loadingState}</Screen>
    );
  }

  const sessionProps = { serverId, session, machineName };
  return (
    <Screen
      header={
        <>
          <CompactHeader
            title={session.title}
            subtitle={[machineName, getBaseName(session.repo), session.branch].filter(Boolean).join(' · ')}
            actions={<SessionMenu {...sessionProps} onArchived={onClose ?? navigation.goBack} />}
          />
          {!isKeyboardVisible && <SessionStatusBar session={session} />}
          {error && transcript.events && !isKeyboardVisible && (
            <StaleDataBanner
              machineName={machineName}
              error={error}
              updatedAt={transcript.updatedAt}
              isRetrying={transcript.isFetching}
              onRetry={retryLoading}
              style={styles.banner}
            />
          )}
          <SpendCapBanner
            serverId={serverId}
            session={session}
            isHidden={isKeyboardVisible}
            style={styles.banner}
          />
        </>
      }
      footer={<Composer {...sessionProps} onSent={() => listRef.current?.jumpToEnd()} />}
    >
      <View style={styles.transcript}>
        {transcript.events ? (
          <TranscriptList
            ref={listRef}
            serverId={serverId}
            session={session}
            events={transcript.events}
            transcript={transcript}
          />
        ) : (
          loadingState
        )}
      </View>
      <RequestArea {...sessionProps} requestId={requestId} isKeyboardVisible={isKeyboardVisible} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  transcript: { flex: 1, overflow: 'hidden', borderTopWidth: SIZES.hairline, borderTopColor: colors.divider },
}));
