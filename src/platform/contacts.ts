import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';
import type { Contacts } from '@/services/ports';

const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.ADDRESSES,
] as const;

export const contacts: Contacts = {
  async pick() {
    if (!(await requestPermissionsAsync()).granted) return 'denied';
    const contact = await Contact.presentPicker();
    if (!contact) return 'cancelled';
    const { fullName, company, phones, emails, addresses } = await contact.getDetails(FIELDS);
    const [address] = addresses;
    return {
      name: fullName ?? '',
      company: company ?? '',
      phone: phones[0]?.number ?? '',
      email: emails[0]?.address ?? '',
      address: {
        street: address?.street ?? '',
        postcode: address?.postcode ?? '',
        city: address?.city ?? '',
      },
    };
  },
};
