import { MAX_TEXT_LENGTH, textSchema, type Session } from '@pennant/shared';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useComposer } from '../../hooks/use-composer';
import { formatCount } from '../../locales/format';
import { getErrorMessage } from '../../services/error-message';
import { SIZES, SPACING } from '../../theme/metrics';
import { CommandBlock } from '../requests/CommandBlock';
import { Banner } from '../ui/Banner';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { AttachmentStrip } from './AttachmentStrip';
import { getSlashQuery } from './slash-commands';
import { SlashSuggestions } from './SlashSuggestions';

/** Leaves room for a request card between the header and the keyboard of the smallest phone. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.15;
const MIN_WIDTH_FOR_LONG_PLACEHOLDER = 360;

interface ComposerProps {
  serverId: string;
  session: Session;
  machineName: string;
  onSent: () => void;
}

export function Composer({ serverId, session, machineName, onSent }: ComposerProps) {
  const { t } = useTranslation(['session', 'common']);
  const { width, height, fontScale } = useWindowDimensions();
  const maxHeight = height * MAX_WINDOW_HEIGHT_FRACTION;
  const composer = useComposer(serverId, session.id, onSent);
  const { text, isShellMode, attachments, isSending, error } = composer;
  const [isConfirmingCommand, setIsConfirmingCommand] = useState(false);

  if (session.archivedAt !== null) {
    return (
      <Text variant="secondary" color="textTertiary">
        {t('composer.archived')}
      </Text>
    );
  }

  const isAvailable = isShellMode || session.acceptsFollowUp;
  const canSend = isAvailable && textSchema.safeParse(text).success;
  const slashQuery = isShellMode ? null : getSlashQuery(text);
  const label = t(isShellMode ? 'composer.shellLabel' : 'composer.messageLabel');
  const messagePlaceholder = t(
    session.status === 'running' ? 'composer.queuePlaceholder' : 'composer.messagePlaceholder',
  );
  const submitText = isShellMode ? () => setIsConfirmingCommand(true) : composer.sendText;

  return (
    <>
      {error && canSend && !isSending && (
        <Banner
          tone="danger"
          title={t('composer.sendFailed')}
          message={getErrorMessage(error)}
          action={{ label: t('common:retry'), onPress: submitText }}
        />
      )}
      {text.length > MAX_TEXT_LENGTH && (
        <Banner
          tone="danger"
          message={t('composer.tooLong', {
            length: formatCount(text.length),
            limit: formatCount(MAX_TEXT_LENGTH),
          })}
        />
      )}
      {!isAvailable && <Banner tone="info" message={t('composer.inTerminal')} />}
      {slashQuery !== null && (
        <SlashSuggestions
          serverId={serverId}
          sessionId={session.id}
          query={slashQuery}
          onSelect={(name) => composer.setText(`/${name} `)}
        />
      )}
      {!isShellMode && <AttachmentStrip attachments={attachments} />}
      <View style={styles.row}>
        <IconButton
          icon={DollarSign}
          iconSize={18}
          variant={isShellMode ? 'primary' : 'secondary'}
          label={t('composer.shellMode')}
          isSelected={isShellMode}
          onPress={composer.toggleShellMode}
        />
        <View style={styles.field}>
          <TextField
            // Android keeps the visible-password input type after `keyboardType` changes, until a remount.
            key={label}
            autoFocus={isShellMode && text === ''}
            multiline
            isLabelHidden
            isCode={isShellMode}
            label={label}
            placeholder={
              isShellMode || width / fontScale < MIN_WIDTH_FOR_LONG_PLACEHOLDER ? label : messagePlaceholder
            }
            value={text}
            onChangeText={composer.setText}
            editable={isAvailable}
            maxFontSizeMultiplier={1.6}
            style={[styles.input, { maxHeight }]}
            trailing={
              !isShellMode &&
              isAvailable && (
                <View style={styles.attachButton}>
                  <IconButton
                    icon={ImagePlus}
                    iconSize={18}
                    color="textTertiary"
                    label={t('composer.attach')}
                    disabled={!attachments.canAddImages || isSending}
                    onPress={() => void attachments.pickImages()}
                  />
                </View>
              )
            }
          />
        </View>
        <IconButton
          icon={isShellMode ? CornerDownLeft : ArrowUp}
          variant="primary"
          label={t(isShellMode ? 'composer.run' : 'composer.send')}
          disabled={!canSend}
          isPending={isSending}
          onPress={submitText}
        />
      </View>
      <ConfirmSheet
        isOpen={isConfirmingCommand}
        onClose={() => setIsConfirmingCommand(false)}
        title={t('composer.confirmShell.title')}
        message={t('composer.confirmShell.description', { machineName, directory: session.worktree })}
        confirmLabel={t('composer.confirmShell.confirm')}
        onConfirm={() => {
          setIsConfirmingCommand(false);
          composer.sendText();
        }}
      >
        <CommandBlock command={text} />
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: { flex: 1 },
  input: { minHeight: SIZES.touchTarget, paddingTop: 11, paddingBottom: 11, paddingRight: 0 },
  attachButton: { alignSelf: 'flex-end', marginLeft: -SPACING.sm },
});
