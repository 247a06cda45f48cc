import { useField } from 'formik';
import type { ReactElement } from 'react';
import { Checkbox, type CheckboxProps } from '../Checkbox';
import { Choice, type ChoiceProps } from '../Choice';
import { Select } from '../Select';

type Props<Value extends string> = Omit<ChoiceProps<Value>, 'value' | 'onChange' | 'error'> & {
  name: string;
};

function useBinding<Value>(name: string): {
  value: Value;
  error?: string;
  onChange: (value: Value) => void;
} {
  const [{ value }, { error, touched }, { setValue }] = useField<Value>(name);
  return { value, error: touched ? error : undefined, onChange: (next) => void setValue(next) };
}

export function ChoiceField<Value extends string>({ name, ...choice }: Props<Value>): ReactElement {
  return <Choice {...choice} {...useBinding<Value>(name)} />;
}

export function SelectField<Value extends string>({ name, ...select }: Props<Value>): ReactElement {
  return <Select {...select} {...useBinding<Value>(name)} />;
}

export function CheckField({
  name,
  ...box
}: Pick<CheckboxProps, 'label' | 'hint'> & { name: string }): ReactElement {
  const { value, ...binding } = useBinding<boolean>(name);
  return <Checkbox {...box} {...binding} checked={value} />;
}
