import Calendar from 'lucide-react-native/icons/calendar';
import { useRef, type ReactElement } from 'react';
import { IconButton } from './Button';
import type { CalendarProps } from './CalendarButton';

/** A browser opens its calendar only from a date input, so an unseen one lies under the field. */
export function CalendarButton({ label, value, onPick }: CalendarProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <input
        ref={input}
        type="date"
        value={value ?? ''}
        onChange={({ target }) => target.value && onPick(target.value)}
        style={{ position: 'absolute', inset: 0, visibility: 'hidden' }}
      />
      <IconButton
        label={label}
        icon={Calendar}
        colour="muted"
        onPress={() => input.current?.showPicker()}
      />
    </>
  );
}
