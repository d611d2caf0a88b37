import { MAX_TEXT_LENGTH } from '@pennant/shared';
import History from 'lucide-react-native/icons/history';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { AttachmentDrafts } from '../../hooks/use-attachment-drafts';
import { useServerQuery } from '../../hooks/use-server-query';
import { SPACING } from '../../theme/metrics';
import { AttachmentStrip } from '../composer/AttachmentStrip';
import { Button } from '../ui/Button';
import { SelectSheet } from '../ui/SelectSheet';
import { TextField } from '../ui/TextField';
import type { LaunchFormState } from './launch-form';

const PROMPT_PREVIEW_LENGTH = 160;

interface PromptFieldProps {
  form: LaunchFormState;
  serverId: string;
  attachments?: AttachmentDrafts;
  hint?: string;
  onChangeText?: (prompt: string) => void;
}

function createPreview(prompt: string): string {
  const characters = [...prompt.trim().replace(/\s+/g, ' ')];
  return (
    characters.slice(0, PROMPT_PREVIEW_LENGTH).join('') +
    (characters.length > PROMPT_PREVIEW_LENGTH ? '…' : '')
  );
}

export function PromptField({ form, serverId, attachments, hint, onChangeText }: PromptFieldProps) {
  const { t } = useTranslation('launch');
  const { field, fieldState } = useController({ control: form.control, name: 'prompt' });
  const { data: recentPrompts = [] } = useServerQuery(serverId, 'listRecentPrompts', {});
  const [isRecentSheetOpen, setIsRecentSheetOpen] = useState(false);

  function setPrompt(prompt: string): void {
    field.onChange(prompt);
    onChangeText?.(prompt);
  }

  return (
    <View>
      <TextField
        multiline
        label={t('prompt.label')}
        placeholder={t('prompt.placeholder')}
        characterLimit={MAX_TEXT_LENGTH}
        value={field.value}
        onChangeText={setPrompt}
        hint={hint}
        error={fieldState.error?.message}
      />
      <View style={styles.actions}>
        {attachments && (
          <Button
            isCompact
            variant="text"
            icon={ImagePlus}
            label={t('prompt.attach')}
            disabled={!attachments.canAddImages}
            onPress={attachments.pickImages}
          />
        )}
        {recentPrompts.length > 0 && (
          <Button
            isCompact
            variant="text"
            icon={History}
            label={t('prompt.recent')}
            onPress={() => {
              Keyboard.dismiss();
              setIsRecentSheetOpen(true);
            }}
          />
        )}
      </View>
      {attachments && <AttachmentStrip attachments={attachments} />}
      <SelectSheet
        isOpen={isRecentSheetOpen}
        onClose={() => setIsRecentSheetOpen(false)}
        title={t('prompt.recent')}
        options={recentPrompts.map((prompt) => ({ value: prompt, label: createPreview(prompt) }))}
        value={null}
        // Appended, so that a tap never replaces typed text.
        onChange={(prompt) => setPrompt(field.value.trim() === '' ? prompt : `${field.value}\n\n${prompt}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
});
