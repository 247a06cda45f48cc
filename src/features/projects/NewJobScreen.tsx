import { router, useLocalSearchParams } from 'expo-router';
import { useFormikContext } from 'formik';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { addressOnOneLine, EMPTY_ADDRESS } from '@/domain/address';
import { customerSchema, NEW_CUSTOMER, type Customer } from '@/domain/customer';
import { projectSchema } from '@/domain/project';
import { CustomerFields, customerText } from '@/features/customers/CustomerFields';
import type { Context } from '@/services/context';
import { getCustomer, listCustomers, type CustomerSummary } from '@/services/customers/customers';
import { startJob } from '@/services/projects/projectMoves';
import { AddressFields } from '@/ui/form/AddressFields';
import { CheckField } from '@/ui/form/choiceFields';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { Loaded } from '@/ui/Loaded';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { useQuery, useQueryOnce } from '@/ui/useQuery';
import { ProjectFields, projectText } from './ProjectFields';
import { newJobText } from './ProjectRow';

const jobSchema = z.object({
  customer: customerSchema,
  project: projectSchema,
  atHome: z.boolean(),
});
type TypedJob = z.input<typeof jobSchema>;

const NEW_PROJECT = {
  title: 'Installation de climatisation',
  siteAddress: EMPTY_ADDRESS,
  outdoorTempC: '',
};

const text = {
  atHome: { en: 'At the customer’s address', fr: 'À l’adresse du client' },
  create: { en: 'Create the job', fr: 'Créer le chantier' },
  known: { en: 'Already a customer', fr: 'Déjà client' },
};

async function findKnown(ctx: Context, name: string): Promise<CustomerSummary[]> {
  return name.trim().length < 3 ? [] : listCustomers(ctx, name, 3);
}

async function findCustomer(ctx: Context, id: string | null): Promise<Customer | null> {
  return id ? getCustomer(ctx, id) : null;
}

/** Offers the customers whose name is being typed again. */
function KnownCustomers(): ReactElement | null {
  const known = useQuery(findKnown, useFormikContext<TypedJob>().values.customer.name).data ?? [];
  if (known.length === 0) return null;
  return (
    <Plate title={text.known} flush>
      {known.map(({ id, name, billingAddress }) => (
        <Row
          key={id}
          icon={UserCheck}
          title={name}
          subtitle={addressOnOneLine(billingAddress)}
          onPress={() => router.setParams({ customerId: id })}
        />
      ))}
    </Plate>
  );
}

function SiteAddress(): ReactElement | null {
  return useFormikContext<TypedJob>().values.atHome ? null : (
    <AddressFields name="project.siteAddress" />
  );
}

function JobForm({ known }: { known: Customer | null }): ReactElement {
  const ctx = useServices();
  async function create({ customer, project, atHome }: z.output<typeof jobSchema>): Promise<void> {
    const siteAddress = atHome ? customer.billingAddress : project.siteAddress;
    router.replace(
      `/projects/${await startJob(ctx, known?.id ?? customer, { ...project, siteAddress })}?tab=rooms`,
    );
  }
  return (
    <Form
      schema={jobSchema}
      draftKey={`job:${known?.id ?? ''}`}
      initialValues={{ customer: known ?? NEW_CUSTOMER, project: NEW_PROJECT, atHome: true }}
      onSubmit={create}
    >
      <Screen title={newJobText} footer={<SubmitButton label={text.create} />}>
        {known ? (
          <Plate title={customerText.customer} flush>
            <Row
              icon={UserCheck}
              title={known.name}
              subtitle={addressOnOneLine(known.billingAddress)}
            />
          </Plate>
        ) : (
          <CustomerFields prefix="customer." autoFocus underName={<KnownCustomers />} />
        )}
        <Plate title={projectText.site}>
          <CheckField name="atHome" label={text.atHome} />
          <SiteAddress />
          <ProjectFields prefix="project." />
        </Plate>
      </Screen>
    </Form>
  );
}

export function NewJobScreen(): ReactElement {
  const { customerId = null } = useLocalSearchParams<{ customerId?: string }>();
  return (
    <Loaded query={useQueryOnce(findCustomer, customerId)}>
      {(known) => <JobForm known={known} />}
    </Loaded>
  );
}
