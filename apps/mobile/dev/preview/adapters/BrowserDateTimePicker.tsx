import moment from 'moment';
import { useRef } from 'react';

import type { DateTimePickerProps } from '../../../src/platform/pickers';

function formatInputValue(date: Date): string {
  return moment(date).format(moment.HTML5_FMT.DATETIME_LOCAL_SECONDS);
}

/** Shows the app's trigger, as on Android, and opens the browser's picker from a transparent input. */
export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const inputRef = useRef<HTMLInputElement>(null);

  return (
    <div style={{ display: 'grid', position: 'relative' }}>
      {props.renderTrigger(() => inputRef.current?.showPicker())}
      <input
        ref={inputRef}
        type="datetime-local"
        step={1}
        aria-label={props.accessibilityLabel}
        value={formatInputValue(props.value)}
        min={props.minimumDate && formatInputValue(props.minimumDate)}
        onChange={({ target }) => target.value && props.onChange(new Date(target.value))}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, pointerEvents: 'none' }}
      />
    </div>
  );
}
