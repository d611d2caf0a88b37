import { recurrenceSchema } from '@pennant/shared';
import Check from 'lucide-react-native/icons/check';
import moment from 'moment';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../locales/format';
import { usePlatformAdapters } from '../../platform/platform-adapters';
import { useTheme } from '../../theme/theme';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { getDefaultRunAt, getDeviceTimeZone, type LaunchFormState } from './launch-form';

interface StartTimeSheetProps {
  form: LaunchFormState;
  canStartNow: boolean;
  error: string | undefined;
  isOpen: boolean;
  onClose: () => void;
}

export function StartTimeSheet({ form, canStartNow, error, isOpen, onClose }: StartTimeSheetProps) {
  const { t } = useTranslation(['launch', 'schedules', 'common']);
  const { colors } = useTheme();
  const { DateTimePicker } = usePlatformAdapters();
  const [runAt, recurrence, timeZone] = useWatch({
    control: form.control,
    name: ['runAt', 'recurrence', 'timeZone'],
  });

  /** The picker shows the phone's time zone, so a schedule that was made in another one moves to it. */
  function setRunAt(date: Date | null): void {
    const minuteStart = date && moment(date).startOf('minute').toDate();
    form.setValue('runAt', minuteStart, { shouldDirty: true, shouldValidate: true });
    form.setValue('timeZone', getDeviceTimeZone());
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('start.label')}>
      {canStartNow && (
        <SegmentedControl
          label={t('start.label')}
          options={[
            { value: 'now', label: t('start.now') },
            { value: 'later', label: t('start.later') },
          ]}
          value={runAt === null ? 'now' : 'later'}
          onChange={(mode) => setRunAt(mode === 'now' ? null : (runAt ?? getDefaultRunAt()))}
        />
      )}
      {runAt !== null && (
        <>
          <Section label={t('start.time')} hint={t('start.missedHint')} error={error}>
            <DateTimePicker
              value={runAt}
              minimumDate={new Date()}
              onChange={setRunAt}
              accessibilityLabel={t('start.time')}
              accentColor={colors.primary}
              renderTrigger={(openPicker) => (
                <Button variant="secondary" label={formatDateTime(runAt)} onPress={openPicker} />
              )}
            />
          </Section>
          <Section
            label={t('start.repeat')}
            hint={recurrence === 'once' ? undefined : t('start.timeZoneHint', { timeZone })}
          >
            <ListGroup>
              {recurrenceSchema.options.map((option) => (
                <ListRow
                  key={option}
                  role="radio"
                  isChecked={option === recurrence}
                  title={t(`schedules:recurrence.${option}`)}
                  trailing={option === recurrence && <Icon icon={Check} color="primary" />}
                  onPress={() => form.setValue('recurrence', option, { shouldDirty: true })}
                />
              ))}
            </ListGroup>
          </Section>
        </>
      )}
      <Button label={t('common:done')} onPress={onClose} />
    </Sheet>
  );
}
