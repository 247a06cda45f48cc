import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import type { IsoDate } from '@/domain/dates';
import type { InstalledUnit } from '@/domain/installedUnit';
import { describeMass } from '@/domain/mass';
import { common } from '@/i18n/common';
import { formatDate } from '@/i18n/format';
import type { Context } from '@/services/context';
import { getCustomer } from '@/services/customers/customers';
import { listForms, type FormSummary } from '@/services/forms/formLists';
import { found } from '@/services/found';
import { startRepair } from '@/services/repairs/repairs';
import { deleteUnit, findUnit } from '@/services/units/units';
import { Button } from '@/ui/Button';
import { Cells } from '@/ui/Cells';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/overlays';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { useQuery } from '@/ui/useQuery';
import { NEW_FORM, useOpenForm } from '../forms/Annexes';
import { describeDuty } from '../forms/CircuitFields';
import { FormRow } from '../forms/FormRow';
import { text as formText } from '../forms/text';
import { unitText } from './UnitRow';
import { dateText, UnitSheet } from './UnitSheet';

const text = {
  title: { en: 'Equipment', fr: 'Équipement' },
  next: { en: 'Next leak check', fr: 'Prochain contrôle' },
  interventions: { en: 'Interventions', fr: 'Interventions' },
  deleteTitle: { en: 'Delete this unit?', fr: 'Supprimer cet équipement ?' },
};

interface UnitFile {
  unit: InstalledUnit;
  customerName: string;
  forms: FormSummary[];
}

async function getUnitFile(ctx: Context, id: string): Promise<UnitFile> {
  const unit = found(await findUnit(ctx, id));
  return {
    unit,
    customerName: (await getCustomer(ctx, unit.customerId)).name,
    forms: await listForms(ctx, 'unitId', id),
  };
}

function UnitView({ unit, customerName, forms }: UnitFile): ReactElement {
  const ctx = useServices();
  const { confirmDelete } = useOverlays();
  const openForm = useOpenForm();
  const [editing, setEditing] = useState(false);
  const { id, customerId, chargeG, dismantledOn } = unit;
  const dated = (date: IsoDate | null): string => (date ? formatDate(date) : '—');
  const duty = describeDuty(unit);

  async function remove(): Promise<void> {
    if (!(await confirmDelete(text.deleteTitle))) return;
    await deleteUnit(ctx, id);
    goBack();
  }

  return (
    <Screen
      title={text.title}
      subtitle={customerName}
      actions={[
        { label: common.edit, icon: Pencil, onPress: () => setEditing(true) },
        { label: common.delete, icon: Trash, onPress: remove },
      ]}
      footer={
        <Button
          label={unitText.repair}
          icon={Wrench}
          variant="primary"
          onPress={async () => router.push(`/repairs/${await startRepair(ctx, customerId, id)}`)}
        />
      }
    >
      <Plate flush>
        <Row title={unit.equipment} />
        <Cells
          cells={[
            { label: formText.serial, value: unit.serial || '—' },
            { label: dateText.commissionedOn, value: dated(unit.commissionedOn) },
            { label: formText.fluid, value: unit.fluid || '—' },
            {
              label: formText.charge,
              value: chargeG === null ? '—' : describeMass(chargeG),
            },
            { label: dateText.lastCheckOn, value: dated(unit.lastCheckOn) },
            dismantledOn
              ? { label: unitText.dismantled, value: dated(dismantledOn) }
              : { label: text.next, value: dated(unit.nextCheckOn), testID: 'next-check' },
          ]}
        />
        <Row
          icon={User}
          title={customerName}
          onPress={() => router.push(`/customers/${customerId}`)}
        />
      </Plate>
      {duty && <Notice text={duty} />}
      <Plate title={text.interventions} flush>
        {forms.map((form) => (
          <FormRow key={form.id} form={{ ...form, equipment: null }} />
        ))}
        <Row
          icon={Plus}
          title={NEW_FORM.intervention}
          onPress={() => openForm({ kind: 'intervention', projectId: null, unitId: id })}
        />
      </Plate>
      {editing && (
        <UnitSheet customerId={customerId} unit={unit} onClose={() => setEditing(false)} />
      )}
    </Screen>
  );
}

export function UnitScreen({ id }: { id: string }): ReactElement {
  return <Loaded query={useQuery(getUnitFile, id)}>{(file) => <UnitView {...file} />}</Loaded>;
}
