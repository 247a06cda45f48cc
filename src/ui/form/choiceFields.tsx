import { useField } from 'formik';
import type { ReactElement } from 'react';
import { Checkbox, type CheckboxProps } from '../Checkbox';
import { Choice, type ChoiceProps, type Option } from '../Choice';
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

/** Any number of the options. The field's value is an array. */
export function CheckListField({
  name,
  options,
}: {
  name: string;
  options: readonly Option<string>[];
}): ReactElement {
  const { value: checked, onChange } = useBinding<string[]>(name);
  return (
    <>
      {options.map(({ value, label }) => (
        <Checkbox
          key={value}
          label={label}
          checked={checked.includes(value)}
          onChange={(on) =>
            onChange(on ? [...checked, value] : checked.filter((each) => each !== value))
          }
        />
      ))}
    </>
  );
}
