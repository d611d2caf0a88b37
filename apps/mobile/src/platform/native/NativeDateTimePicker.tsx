import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../pickers';

/** Android has no combined dialog, so the time dialog follows the date dialog. */
function openAndroidDialogs({ value, minimumDate, onChange }: DateTimePickerProps): void {
  DateTimePickerAndroid.open({
    mode: 'date',
    value,
    minimumDate,
    onValueChange: (_dateEvent, date) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: date,
        onValueChange: (_timeEvent, dateTime) => onChange(dateTime),
      }),
  });
}

export function NativeDateTimePicker(props: DateTimePickerProps) {
  if (Platform.OS === 'android') return props.renderTrigger(() => openAndroidDialogs(props));

  return (
    <DateTimePicker
      mode="datetime"
      display="compact"
      value={props.value}
      minimumDate={props.minimumDate}
      accentColor={props.accentColor}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, date) => props.onChange(date)}
    />
  );
}
