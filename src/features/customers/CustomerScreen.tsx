import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { addressOnOneLine } from '@/domain/address';
import type { Customer } from '@/domain/customer';
import { describeRegNo } from '@/domain/identifiers';
import { NoProjects, ProjectRow } from '@/features/projects/ProjectRow';
import { common } from '@/i18n/common';
import { dotted } from '@/i18n/message';
import {
  deleteCustomer,
  getCustomer,
  requireCustomerDeletable,
} from '@/services/customers/customers';
import { listProjects } from '@/services/projects/projectList';
import { startRepair } from '@/services/repairs/repairs';
import { listUnits } from '@/services/units/units';
import { Body } from '@/ui/Body';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { useOverlays } from '@/ui/overlays';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { TabStrip } from '@/ui/TabStrip';
import { Text } from '@/ui/Text';
import { useLeaveDeleted } from '@/ui/useLeaveDeleted';
import { together, useQuery } from '@/ui/useQuery';
import { MediaGrid } from '../media/MediaGrid';
import { mediaText } from '../media/text';
import { History, historyTitle } from '../projects/HistoryTab';
import { UnitRow, unitText } from '../units/UnitRow';
import { UnitSheet } from '../units/UnitSheet';
import { useUnitChoice } from '../units/useUnitChoice';
import { customerText } from './CustomerFields';
import { CustomerSheet } from './CustomerSheet';

const text = {
  contact: { en: 'Contact details', fr: 'Coordonnées' },
  call: { en: 'Call', fr: 'Appeler' },
  sms: { en: 'Send a text message', fr: 'Envoyer un SMS' },
  write: { en: 'Write', fr: 'Écrire' },
  billing: { en: 'Billing address', fr: 'Adresse de facturation' },
  noAddress: { en: 'Add the address', fr: 'Ajouter l’adresse' },
  sites: { en: 'Site addresses', fr: 'Adresses des chantiers' },
  projects: { en: 'Projects', fr: 'Chantiers' },
  newProject: { en: 'New project', fr: 'Nouveau chantier' },
  deleteTitle: { en: 'Delete this customer?', fr: 'Supprimer ce client ?' },
  deleteBody: {
    en: 'Their projects, photos and quotes go too.',
    fr: 'Ses chantiers, ses photos et ses devis seront supprimés aussi.',
  },
};

const TABS = [
  { value: 'details', label: { en: 'Details', fr: 'Fiche' } },
  { value: 'media', label: mediaText.title },
  { value: 'history', label: historyTitle },
] as const;

const getHoldings = together({
  projects: (ctx, customerId) => listProjects(ctx, { customerId }),
  units: listUnits,
});

function Details({
  customer,
  onEdit,
}: {
  customer: Customer;
  onEdit: () => void;
}): ReactElement | null {
  const { id, phone, email, billingAddress, notes } = customer;
  const ctx = useServices();
  const [adding, setAdding] = useState(false);
  const [askUnit, unitChoice] = useUnitChoice();
  const { projects, units } = useQuery(getHoldings, id).data ?? {};
  if (!projects || !units) return null;
  const sites = [
    ...new Set(projects.map(({ siteAddress }) => addressOnOneLine(siteAddress))),
  ].filter(Boolean);
  const dialled = phone.replace('(0)', '').replace(/[^\d+]/g, '');

  return (
    <Body
      footer={
        <Inline wrap>
          <Button
            grow
            label={unitText.repair}
            onPress={() =>
              askUnit({
                units: units.filter(({ dismantledOn }) => !dismantledOn),
                onPick: async (unitId) =>
                  router.push(`/repairs/${await startRepair(ctx, id, unitId)}`),
              })
            }
          />
          <Button
            grow
            label={text.newProject}
            icon={Plus}
            variant="primary"
            onPress={() => router.push(`/new-job?customerId=${id}`)}
          />
        </Inline>
      }
    >
      <Plate title={text.contact} flush>
        {phone !== '' && (
          <Row
            icon={Phone}
            title={phone}
            subtitle={text.call}
            onPress={() => openURL(`tel:${dialled}`)}
            action={{
              label: text.sms,
              icon: MessageSquare,
              onPress: () => openURL(`sms:${dialled}`),
            }}
          />
        )}
        {email !== '' && (
          <Row
            icon={Mail}
            title={email}
            subtitle={text.write}
            onPress={() => openURL(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)}
          />
        )}
        <Row
          icon={MapPin}
          title={addressOnOneLine(billingAddress) || text.noAddress}
          subtitle={text.billing}
          onPress={onEdit}
        />
      </Plate>
      <Plate title={text.projects} flush>
        {projects.length === 0 ? (
          <NoProjects />
        ) : (
          projects.map((project) => <ProjectRow key={project.id} project={project} byTitle />)
        )}
      </Plate>
      <Plate title={unitText.installed} flush>
        {units.map((unit) => (
          <UnitRow key={unit.id} unit={unit} />
        ))}
        <Row icon={Plus} title={unitText.add} onPress={() => setAdding(true)} />
      </Plate>
      {adding && <UnitSheet customerId={id} onClose={() => setAdding(false)} />}
      {unitChoice}
      {sites.length > 0 && (
        <Plate title={text.sites} flush>
          {sites.map((site) => (
            <Row key={site} icon={MapPin} title={site} />
          ))}
        </Plate>
      )}
      {notes !== '' && (
        <Plate title={customerText.notes}>
          <Text selectable>{notes}</Text>
        </Plate>
      )}
    </Body>
  );
}

function CustomerFile({ customer }: { customer: Customer }): ReactElement {
  const ctx = useServices();
  const { confirmDelete } = useOverlays();
  const leave = useLeaveDeleted();
  const [editing, setEditing] = useState(false);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('details');
  const { id, type, name, regNo } = customer;

  async function remove(): Promise<void> {
    await requireCustomerDeletable(ctx, id);
    if (!(await confirmDelete(text.deleteTitle, text.deleteBody))) return;
    await deleteCustomer(ctx, id);
    leave();
  }

  return (
    <Screen
      title={name}
      subtitle={dotted(customerText[type], regNo && describeRegNo(regNo))}
      actions={[
        { label: common.edit, icon: Pencil, onPress: () => setEditing(true) },
        { label: common.delete, icon: Trash, onPress: remove },
      ]}
      scroll={false}
    >
      <TabStrip tabs={TABS} value={tab} onChange={setTab} />
      {tab === 'details' && <Details customer={customer} onEdit={() => setEditing(true)} />}
      {tab === 'media' && <MediaGrid owner="customerId" id={id} />}
      {tab === 'history' && <History owner="customerId" id={id} />}
      {editing && <CustomerSheet customer={customer} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

export function CustomerScreen({ id }: { id: string }): ReactElement {
  return (
    <Loaded query={useQuery(getCustomer, id)}>
      {(customer) => <CustomerFile customer={customer} />}
    </Loaded>
  );
}
