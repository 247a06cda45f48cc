import { useField, useFormikContext } from 'formik';
import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { Platform, type TextInputInstance } from 'react-native';
import { readDate } from '@/domain/typedValues';
import { formatDate } from '@/i18n/format';
import { dotted } from '@/i18n/message';
import { CalendarButton } from '../CalendarButton';
import { Input, type InputProps } from '../Input';
import { useFormControls } from './Form';

type Props = Omit<InputProps, 'value' | 'error' | 'onChangeText' | 'onBlur' | 'ref'> & {
  name: string;
};

// Formik redraws every field at each key. Only the one whose text or error changed gets past this.
const SteadyInput = memo(Input);

export function TextField({ name, ...input }: Props): ReactElement {
  const [{ value }, { error, touched }] = useField<string>(name);
  const { setFieldValue, setFieldTouched } = useFormikContext();
  const { inputs } = useFormControls();
  const change = useCallback(
    (typed: string) => void setFieldValue(name, typed),
    [name, setFieldValue],
  );
  const blur = useCallback(() => void setFieldTouched(name), [name, setFieldTouched]);
  const register = useCallback(
    (field: TextInputInstance | null) =>
      void (field ? inputs.set(name, field) : inputs.delete(name)),
    [inputs, name],
  );
  const goToNext = useCallback(() => {
    const names = [...inputs.keys()];
    inputs.get(names[names.indexOf(name) + 1] ?? '')?.focus();
  }, [inputs, name]);
  return (
    <SteadyInput
      ref={register}
      value={value}
      error={touched ? error : undefined}
      onChangeText={change}
      onBlur={blur}
      onSubmitEditing={input.multiline ? undefined : goToNext}
      enterKeyHint={input.multiline ? undefined : 'next'}
      {...input}
    />
  );
}

/** The iPhone's decimal pad has no minus sign and no slash. */
const WITH_SIGNS =
  Platform.OS === 'ios'
    ? 'numbers-and-punctuation'
    : Platform.OS === 'android'
      ? 'numeric'
      : 'default';

export function NumberField({ signed, ...field }: Props & { signed?: boolean }): ReactElement {
  return (
    <TextField
      keyboardType={signed ? WITH_SIGNS : 'decimal-pad'}
      selectTextOnFocus
      autoCorrect={false}
      {...field}
    />
  );
}

const text = {
  dateShape: { en: 'DD/MM/YYYY', fr: 'JJ/MM/AAAA' },
  calendar: { en: 'Calendar', fr: 'Calendrier' },
};

function FieldCalendar({ name, label }: Pick<Props, 'name' | 'label'>): ReactElement {
  const [{ value }, , { setValue }] = useField<string>(name);
  return (
    <CalendarButton
      label={dotted(label, text.calendar)}
      value={readDate(value)}
      onPick={(date) => void setValue(formatDate(date))}
    />
  );
}

export function DateField(field: Props): ReactElement {
  const { name, label } = field;
  const calendar = useMemo(() => <FieldCalendar name={name} label={label} />, [name, label]);
  return (
    <TextField
      end={calendar}
      keyboardType={WITH_SIGNS}
      placeholder={text.dateShape}
      selectTextOnFocus
      autoCorrect={false}
      {...field}
    />
  );
}
