import type { ReactElement } from 'react';
import { TextField } from './TextField';

const text = {
  phone: { en: 'Phone', fr: 'Téléphone' },
  email: { en: 'E-mail', fr: 'E-mail' },
};

export function ContactFields({ prefix = '' }: { prefix?: string }): ReactElement {
  return (
    <>
      <TextField
        name={`${prefix}phone`}
        label={text.phone}
        keyboardType="phone-pad"
        autoComplete="off"
      />
      <TextField
        name={`${prefix}email`}
        label={text.email}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}
