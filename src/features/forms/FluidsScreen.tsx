import Cylinder from 'lucide-react-native/icons/cylinder';
import FileCheck from 'lucide-react-native/icons/file-check';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { yearOf } from '@/domain/dates';
import { describeMass } from '@/domain/mass';
import { common } from '@/i18n/common';
import { today } from '@/services/context';
import { exportFluidTotals, getFluidTotals } from '@/services/forms/fluidBalance';
import { getBlankSource, pickBlank, pickedBlank } from '@/services/forms/officialBlank';
import { Button } from '@/ui/Button';
import { Cells } from '@/ui/Cells';
import { EmptyState } from '@/ui/EmptyState';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Select } from '@/ui/Select';
import { useServices } from '@/ui/services';
import { useQuery } from '@/ui/useQuery';
import { text as shared } from './text';

const YEARS_SHOWN = 11;

export const fluidsTitle = { en: 'Refrigerants', fr: 'Fluides frigorigènes' };

const text = {
  year: { en: 'Year', fr: 'Année' },
  totals: { en: 'Yearly totals', fr: 'Bilan annuel' },
  export: { en: 'Export as CSV', fr: 'Exporter en CSV' },
  empty: {
    title: { en: 'No fluid handled that year', fr: 'Aucun fluide manipulé cette année-là' },
    hint: {
      en: 'Signed intervention sheets add up here.',
      fr: 'Les fiches d’intervention signées s’additionnent ici.',
    },
  },
  blank: { en: 'Official blank, Cerfa 15497*04', fr: 'Imprimé officiel, Cerfa 15497*04' },
  drawn: {
    en: 'The app draws each sheet itself. Pick the official PDF to have it filled instead.',
    fr: 'L’application dessine chaque fiche. Choisissez le PDF officiel pour qu’elle le remplisse à la place.',
  },
  picked: {
    en: 'Sheets are filled into your file.',
    fr: 'Les fiches sont remplies sur votre fichier.',
  },
  catalogue: {
    en: 'Sheets are filled into the catalogue’s copy.',
    fr: 'Les fiches sont remplies sur l’imprimé du catalogue.',
  },
};

export function FluidsScreen(): ReactElement {
  const ctx = useServices();
  const thisYear = yearOf(today(ctx));
  const [year, setYear] = useState(thisYear);
  const totals = useQuery(getFluidTotals, year).data;
  const source = useQuery(getBlankSource).data;
  const years = Array.from({ length: YEARS_SHOWN }, (_, back) => String(thisYear - back));

  return (
    <Screen
      title={fluidsTitle}
      footer={
        <Button
          label={text.export}
          variant="primary"
          onPress={async () => ctx.outbox.share([await exportFluidTotals(ctx, year)])}
        />
      }
    >
      <Plate flush>
        <Row
          icon={source ? FileCheck : Paperclip}
          title={text.blank}
          subtitle={text[source ?? 'drawn']}
          onPress={() => pickBlank(ctx)}
          action={
            source === 'picked'
              ? { label: common.delete, icon: Trash, onPress: () => pickedBlank.clear(ctx) }
              : undefined
          }
        />
      </Plate>
      <Select
        label={text.year}
        value={String(year)}
        options={years.map((value) => ({ value, label: value }))}
        onChange={(value) => setYear(Number(value))}
      />
      <Plate title={text.totals} flush>
        {totals?.length === 0 && <EmptyState icon={Cylinder} {...text.empty} />}
        {totals?.map(({ fluid, chargedG, recoveredG }) => (
          <Cells
            key={fluid}
            columns={3}
            cells={[
              { label: shared.fluid, value: fluid },
              { label: shared.charged, value: describeMass(chargedG) },
              { label: shared.recovered, value: describeMass(recoveredG) },
            ]}
          />
        ))}
      </Plate>
    </Screen>
  );
}
