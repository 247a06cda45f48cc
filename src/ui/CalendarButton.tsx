import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import { useContext, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { localDate, type IsoDate } from '@/domain/dates';
import { common } from '@/i18n/common';
import type { Label } from '@/i18n/message';
import { Button, IconButton } from './Button';
import { useLanguage } from './language';
import { Sheet } from './Sheet';
import { SchemeContext, useColours } from './theme';

export interface CalendarProps {
  label: Label;
  /** Null opens on today. */
  value: IsoDate | null;
  onPick: (date: IsoDate) => void;
}

/** Opens the system's calendar: a dialog of its own on Android, a view in a sheet on iOS. */
export function CalendarButton({ label, value, onPick }: CalendarProps): ReactElement {
  const language = useLanguage();
  const scheme = useContext(SchemeContext);
  const { accentInk } = useColours();
  const [marked, setMarked] = useState<Date | null>(null);

  function pick(date: Date): void {
    setMarked(null);
    onPick(localDate(date));
  }

  function open(): void {
    const start = value ? parseISO(value) : new Date();
    if (Platform.OS === 'ios') setMarked(start);
    else DateTimePickerAndroid.open({ value: start, onValueChange: (_, date) => pick(date) });
  }

  return (
    <>
      <IconButton label={label} icon={Calendar} colour="muted" onPress={open} />
      {marked && (
        <Sheet
          title={label}
          onClose={() => setMarked(null)}
          footer={<Button label={common.done} variant="primary" onPress={() => pick(marked)} />}
        >
          <DateTimePicker
            testID="calendar"
            display="inline"
            value={marked}
            locale={language}
            themeVariant={scheme}
            accentColor={accentInk}
            style={styles.calendar}
            onValueChange={(_, date) => setMarked(date)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
