import { useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { INDOOR_TYPES, OUTDOOR_TYPES } from '@/domain/catalogueModel';
import { kitSchema, type Kit, type LibraryItem } from '@/domain/library';
import { TYPE_NAMES } from '@/domain/modelLine';
import { formatForField } from '@/i18n/format';
import { deleteKit, saveKit } from '@/services/library/kits';
import { Button, IconButton } from '@/ui/Button';
import { CheckListField } from '@/ui/form/choiceFields';
import { Form } from '@/ui/form/Form';
import { NumberField, TextField } from '@/ui/form/TextField';
import { useLanguage } from '@/ui/language';
import { Inline } from '@/ui/layout';
import { Plate } from '@/ui/Plate';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import { LibraryList } from './LibraryList';
import { SaveOrDelete } from './SaveOrDelete';
import { libraryText } from './text';

const text = {
  name: { en: 'Kit name', fr: 'Nom du kit' },
  add: { en: 'Add an item', fr: 'Ajouter un article' },
  remove: { en: 'Remove from the kit', fr: 'Retirer du kit' },
  offered: { en: 'Offered for each', fr: 'Proposé pour chaque' },
};

interface TypedPart {
  itemId: string;
  label: string;
  unit: string;
  qty: string;
}

const partOf = ({ id, label, unit }: LibraryItem, qty: string): TypedPart => ({
  itemId: id,
  label,
  unit,
  qty,
});

function Parts(): ReactElement {
  const { values, setFieldValue } = useFormikContext<{ parts: TypedPart[] }>();
  const [picking, setPicking] = useState(false);
  return (
    <Plate title={libraryText.items}>
      {values.parts.map((part, index) => (
        <Inline key={index} align="flex-end">
          <NumberField fill name={`parts.${index}.qty`} label={part.label} unit={part.unit} />
          <IconButton
            label={text.remove}
            icon={X}
            onPress={() =>
              setFieldValue(
                'parts',
                values.parts.filter((each) => each !== part),
              )
            }
          />
        </Inline>
      ))}
      <Button label={text.add} icon={Plus} onPress={() => setPicking(true)} />
      {picking && (
        <Sheet title={text.add} scroll={false} onClose={() => setPicking(false)}>
          <LibraryList
            onItem={(item) =>
              setFieldValue('parts', [...values.parts, partOf(item, '1')]).then(() =>
                setPicking(false),
              )
            }
          />
        </Sheet>
      )}
    </Plate>
  );
}

export function KitSheet({ kit, onClose }: { kit?: Kit; onClose: () => void }): ReactElement {
  const ctx = useServices();
  const language = useLanguage();
  const { id = '', name = '', forTypes = [], parts = [] } = kit ?? {};
  return (
    <Form
      schema={kitSchema}
      draftKey={`kit:${id}`}
      initialValues={{
        name,
        forTypes,
        parts: parts.map(({ item, qty }) => partOf(item, formatForField(qty, language))),
      }}
      onSubmit={(details) => saveKit(ctx, id || null, details).then(onClose)}
    >
      <Sheet
        title={name || libraryText.newKit}
        onClose={onClose}
        footer={<SaveOrDelete name={kit?.name} onDelete={() => deleteKit(ctx, id).then(onClose)} />}
      >
        <TextField name="name" label={text.name} />
        <Parts />
        <Plate title={text.offered}>
          <CheckListField
            name="forTypes"
            options={[...OUTDOOR_TYPES, ...INDOOR_TYPES].map((value) => ({
              value,
              label: TYPE_NAMES[value],
            }))}
          />
        </Plate>
      </Sheet>
    </Form>
  );
}
