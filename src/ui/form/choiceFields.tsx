import { useField, useFormikContext } from 'formik';
import { memo, useCallback, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { Checkbox, type CheckboxProps } from '../Checkbox';
import { Choice, type ChoiceProps, type Option } from '../Choice';
import { Select } from '../Select';

type Props<Value extends string> = Omit<ChoiceProps<Value>, 'value' | 'onChange' | 'error'> & {
  name: string;
};

// Formik redraws every field at each key. These stop it there.
const SteadyChoice = memo(Choice, isEqual) as typeof Choice;
const SteadySelect = memo(Select, isEqual) as typeof Select;
const SteadyCheckbox = memo(Checkbox, isEqual);
const SteadyCheckList = memo(CheckList, isEqual);

function useBinding<Value>(name: string): {
  value: Value;
  error?: string;
  onChange: (value: Value) => void;
} {
  const [{ value }, { error, touched }] = useField<Value>(name);
  const { setFieldValue } = useFormikContext();
  const onChange = useCallback(
    (next: Value) => void setFieldValue(name, next),
    [name, setFieldValue],
  );
  return { value, error: touched ? error : undefined, onChange };
}

export function ChoiceField<Value extends string>({ name, ...choice }: Props<Value>): ReactElement {
  return <SteadyChoice {...choice} {...useBinding<Value>(name)} />;
}

export function SelectField<Value extends string>({ name, ...select }: Props<Value>): ReactElement {
  return <SteadySelect {...select} {...useBinding<Value>(name)} />;
}

export function CheckField({
  name,
  ...box
}: Pick<CheckboxProps, 'label' | 'hint'> & { name: string }): ReactElement {
  const { value, ...binding } = useBinding<boolean>(name);
  return <SteadyCheckbox {...box} {...binding} checked={value} />;
}

interface CheckListProps {
  options: readonly Option<string>[];
  value: string[];
  onChange: (value: string[]) => void;
}

function CheckList({ options, value: checked, onChange }: CheckListProps): ReactElement {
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

/** Any number of the options. The field's value is an array. */
export function CheckListField({
  name,
  options,
}: Pick<CheckListProps, 'options'> & { name: string }): ReactElement {
  return <SteadyCheckList options={options} {...useBinding<string[]>(name)} />;
}
