import { useField, useFormikContext } from 'formik';
import BookUser from 'lucide-react-native/icons/book-user';
import type { ReactElement, ReactNode } from 'react';
import { Refusal } from '@/domain/refusal';
import { identifierText } from '@/features/company/CompanyFields';
import { IconButton } from '@/ui/Button';
import { AddressFields } from '@/ui/form/AddressFields';
import { ChoiceField } from '@/ui/form/choiceFields';
import { ContactFields } from '@/ui/form/ContactFields';
import { TextField } from '@/ui/form/TextField';
import { Plate } from '@/ui/Plate';
import { useServices } from '@/ui/services';

export const customerText = {
  customer: { en: 'Customer', fr: 'Client' },
  person: { en: 'Person', fr: 'Particulier' },
  company: { en: 'Company', fr: 'Professionnel' },
  name: { en: 'Name', fr: 'Nom' },
  notes: { en: 'Notes', fr: 'Notes' },
  import: { en: 'Import from the address book', fr: 'Importer depuis les contacts' },
  denied: {
    en: 'The app may not read your contacts. Type the details here, or allow it in the device’s settings.',
    fr: 'L’accès aux contacts est refusé. Saisissez les coordonnées ici, ou autorisez-le dans les réglages de l’appareil.',
  },
  unavailable: {
    en: 'A browser has no address book. Type the details here.',
    fr: 'Un navigateur n’a pas de carnet d’adresses. Saisissez les coordonnées ici.',
  },
};

function ImportButton({ prefix }: { prefix: string }): ReactElement {
  const { contacts } = useServices();
  const { setFieldValue, validateForm } = useFormikContext();
  async function pick(): Promise<void> {
    const contact = await contacts.pick();
    if (contact === 'cancelled') return;
    if (typeof contact === 'string') throw new Refusal(customerText[contact]);
    const { name, company, phone, email, address } = contact;
    const fields = {
      type: company && (!name || name === company) ? 'company' : 'person',
      name: name || company,
      phone,
      email,
      'billingAddress.street': address.street.replace(/\s*\n\s*/g, ', '),
      'billingAddress.postcode': address.postcode,
      'billingAddress.city': address.city,
    };
    // What the contact lacks does not wipe what was typed.
    for (const [field, value] of Object.entries(fields))
      if (value) await setFieldValue(prefix + field, value, false);
    await validateForm();
  }
  return (
    <IconButton label={customerText.import} icon={BookUser} colour="accentInk" onPress={pick} />
  );
}

function BusinessFields({ prefix }: { prefix: string }): ReactElement | null {
  const [{ value: type }] = useField<string>(`${prefix}type`);
  if (type !== 'company') return null;
  return (
    <>
      <TextField name={`${prefix}regNo`} label={identifierText.regNo} keyboardType="number-pad" />
      <TextField
        name={`${prefix}vatNo`}
        label={identifierText.vatNo}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}

interface Props {
  prefix?: string;
  autoFocus?: boolean;
  underName?: ReactNode;
}

export function CustomerFields({ prefix = '', autoFocus, underName }: Props): ReactElement {
  return (
    <Plate title={customerText.customer} aside={<ImportButton prefix={prefix} />}>
      <ChoiceField
        name={`${prefix}type`}
        label={customerText.customer}
        hideLabel
        options={(['person', 'company'] as const).map((value) => ({
          value,
          label: customerText[value],
        }))}
      />
      <TextField
        name={`${prefix}name`}
        label={customerText.name}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={autoFocus}
      />
      {underName}
      <AddressFields name={`${prefix}billingAddress`} />
      <ContactFields prefix={prefix} />
      <BusinessFields prefix={prefix} />
    </Plate>
  );
}
