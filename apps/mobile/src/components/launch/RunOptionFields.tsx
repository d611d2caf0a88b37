import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { formatDateTime } from '../../locales/format';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import type { LaunchFormState } from './launch-form';
import { StartTimeSheet } from './StartTimeSheet';

export function RunOptionFields({ form, canStartNow }: { form: LaunchFormState; canStartNow: boolean }) {
  const { t } = useTranslation(['launch', 'schedules']);
  const { control } = form;
  const [autonomous, planMode, expireUnansweredRequests, runAt, recurrence] = useWatch({
    control,
    name: ['autonomous', 'planMode', 'expireUnansweredRequests', 'runAt', 'recurrence'],
  });
  const runAtError = useFormState({ control, name: 'runAt' }).errors.runAt?.message;
  const [isStartSheetOpen, setIsStartSheetOpen] = useState(false);
  const isScheduled = runAt !== null;

  return (
    <Section error={runAtError}>
      <ListGroup>
        <SwitchRow
          title={t('options.unattended')}
          titleVariant="bodyStrong"
          subtitle={t(isScheduled ? 'options.unattendedScheduled' : 'options.unattendedHint')}
          value={autonomous || isScheduled}
          disabled={isScheduled}
          onValueChange={(value) => form.setValue('autonomous', value, { shouldDirty: true })}
        />
        <ListRow
          hasChevron
          title={t('start.label')}
          titleVariant="bodyStrong"
          subtitle={
            isScheduled && recurrence !== 'once' ? t(`schedules:recurrence.${recurrence}`) : undefined
          }
          value={<Text>{isScheduled ? formatDateTime(runAt) : t('start.now')}</Text>}
          onPress={() => {
            Keyboard.dismiss();
            setIsStartSheetOpen(true);
          }}
        />
        <SwitchRow
          title={t('options.planMode')}
          titleVariant="bodyStrong"
          subtitle={t('options.planModeHint')}
          value={planMode}
          onValueChange={(value) => form.setValue('planMode', value, { shouldDirty: true })}
        />
        <SwitchRow
          title={t('options.expire')}
          titleVariant="bodyStrong"
          subtitle={t('options.expireHint')}
          value={expireUnansweredRequests}
          onValueChange={(value) => form.setValue('expireUnansweredRequests', value, { shouldDirty: true })}
        />
      </ListGroup>
      <StartTimeSheet
        form={form}
        canStartNow={canStartNow}
        error={runAtError}
        isOpen={isStartSheetOpen}
        onClose={() => setIsStartSheetOpen(false)}
      />
    </Section>
  );
}
