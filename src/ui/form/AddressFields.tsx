import type { ReactElement } from 'react';
import { Column, Inline } from '../layout';
import { TextField } from './TextField';

const text = {
  street: { en: 'Street address', fr: 'Adresse' },
  postcode: { en: 'Postcode', fr: 'Code postal' },
  city: { en: 'Town', fr: 'Ville' },
};

export function AddressFields({ name }: { name: string }): ReactElement {
  return (
    <Column>
      <TextField name={`${name}.street`} label={text.street} autoComplete="off" />
      <Inline>
        <TextField name={`${name}.postcode`} label={text.postcode} keyboardType="number-pad" fill />
        <TextField name={`${name}.city`} label={text.city} autoCapitalize="words" fill />
      </Inline>
    </Column>
  );
}
