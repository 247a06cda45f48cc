import type { ComponentProps, ReactElement } from 'react';
import { common } from '@/i18n/common';
import { Button } from '../Button';
import { useFormControls } from './Form';

export function SubmitButton(
  props: Partial<Omit<ComponentProps<typeof Button>, 'onPress'>>,
): ReactElement {
  return (
    <Button label={common.save} variant="primary" {...props} onPress={useFormControls().submit} />
  );
}
