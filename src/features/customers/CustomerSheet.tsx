import type { ReactElement } from 'react';
import { customerSchema, NEW_CUSTOMER, type Customer } from '@/domain/customer';
import { createCustomer, updateCustomer } from '@/services/customers/customers';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { TextField } from '@/ui/form/TextField';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import { CustomerFields, customerText } from './CustomerFields';

const text = {
  add: { en: 'New customer', fr: 'Nouveau client' },
  edit: { en: 'Edit the customer', fr: 'Modifier le client' },
};

interface Props {
  customer?: Customer;
  onCreated?: (id: string) => void;
  onClose: () => void;
}

export function CustomerSheet({ customer, onCreated, onClose }: Props): ReactElement {
  const ctx = useServices();
  return (
    <Form
      schema={customerSchema}
      draftKey={`customer:${customer?.id ?? ''}`}
      initialValues={customer ?? NEW_CUSTOMER}
      onSubmit={async (details) => {
        const created = customer
          ? await updateCustomer(ctx, customer.id, details)
          : await createCustomer(ctx, details);
        onClose();
        if (typeof created === 'string') onCreated?.(created);
      }}
    >
      <Sheet title={customer ? text.edit : text.add} onClose={onClose} footer={<SubmitButton />}>
        <CustomerFields autoFocus={!customer} />
        <TextField name="notes" label={customerText.notes} multiline />
      </Sheet>
    </Form>
  );
}
