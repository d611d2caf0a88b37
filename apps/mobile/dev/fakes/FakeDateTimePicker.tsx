import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../src/platform/pickers';

/** A test selects a date by entering it as ISO 8601 text. */
export function FakeDateTimePicker({ value, onChange, accessibilityLabel }: DateTimePickerProps) {
  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      value={value.toISOString()}
      onChangeText={(text) => onChange(new Date(text))}
    />
  );
}
