import type { RunResult, Session } from '@pennant/shared';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ExternalLink from 'lucide-react-native/icons/external-link';
import GitCommit from 'lucide-react-native/icons/git-commit-horizontal';
import GitPullRequest from 'lucide-react-native/icons/git-pull-request';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGitActions } from '../../hooks/use-git-actions';
import { SPACING } from '../../theme/metrics';
import { ArchiveSheet } from '../session/ArchiveSheet';
import { listSessionActions } from '../session/session-actions';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { IconButton } from '../ui/IconButton';
import { MenuSheet } from '../ui/MenuSheet';
import { openWebLink } from '../ui/open-web-link';
import { createTextSchema } from '../ui/text-schema';
import { TextPromptSheet } from '../ui/TextPromptSheet';
import { listGitActions } from './result-actions';

interface ResultFooterProps {
  serverId: string;
  session: Session;
  result: RunResult;
}

/** The next step is the primary button, and the steps after it are in a menu. */
export function ResultFooter({ serverId, session, result }: ResultFooterProps) {
  const { t } = useTranslation('result');
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'commit' | 'archive' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { commit, push, openPullRequest } = useGitActions(serverId, session.id, closeSheet);
  const params = { id: session.id };

  const controlByAction = {
    commit: { icon: GitCommit, onPress: () => setOpenSheet('commit') },
    push: { icon: Upload, onPress: () => push.mutate({ params }) },
    openPullRequest: { icon: GitPullRequest, onPress: () => openPullRequest.mutate({ params }) },
    viewPullRequest: { icon: ExternalLink, onPress: () => openWebLink(result.pullRequestUrl ?? '') },
    archive: { icon: Archive, onPress: () => setOpenSheet('archive') },
  };
  const [primaryControl, ...menuControls] = [
    ...listGitActions(result),
    ...listSessionActions(session).filter((action) => action === 'archive'),
  ].map((action) => ({ ...controlByAction[action], label: t(`actions.${action}`) }));

  return (
    <View style={styles.row}>
      <View style={styles.buttons}>
        <ButtonRow>
          <Button
            variant="secondary"
            label={t(session.archivedAt === null ? 'followUp' : 'viewTranscript')}
            onPress={() => navigation.navigate('Session', { serverId, sessionId: session.id }, { pop: true })}
          />
          {primaryControl && (
            <Button {...primaryControl} isPending={push.isPending || openPullRequest.isPending} />
          )}
        </ButtonRow>
      </View>
      {menuControls.length > 0 && (
        <IconButton
          variant="secondary"
          icon={Ellipsis}
          label={t('menu')}
          onPress={() => setOpenSheet('menu')}
        />
      )}
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={session.title}
        items={menuControls}
      />
      <TextPromptSheet
        isOpen={openSheet === 'commit'}
        onClose={closeSheet}
        title={t('commit.title')}
        submitLabel={t('commit.submit')}
        field={{ label: t('commit.label'), hint: t('commit.hint'), multiline: true }}
        initialText={session.title}
        schema={createTextSchema()}
        onSubmit={(message) => commit.mutate({ params, body: { message } })}
        isPending={commit.isPending}
        error={commit.error}
      />
      <ArchiveSheet
        isOpen={openSheet === 'archive'}
        onClose={closeSheet}
        serverId={serverId}
        sessionId={session.id}
        onArchived={() => navigation.navigate('Tabs', undefined, { pop: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  buttons: { flex: 1 },
});
