import { useField } from 'formik';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import type { DuctSection } from '@/domain/ducts/network';
import { FITTINGS, type Fitting } from '@/domain/ducts/tables';
import { keysOf } from '@/domain/keys';
import { measured, named } from '@/domain/sizingText';
import { dotted, inEachLanguage } from '@/i18n/message';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { Select } from '@/ui/Select';

const text = {
  addFitting: { en: 'Add a fitting', fr: 'Ajouter un accessoire' },
  removeFitting: { en: 'Remove one', fr: 'En retirer un' },
};

export function FittingsField(): ReactElement {
  const [{ value: counts }, , { setValue }] = useField<DuctSection['fittings']>('fittings');
  const zeta = (key: Fitting): ReturnType<typeof named> =>
    named('ζ', 'ζ', measured(FITTINGS[key].zeta, '', 2));

  function count(key: Fitting, by: 1 | -1): void {
    const { [key]: before = 0, ...others } = counts;
    void setValue(before + by > 0 ? { ...counts, [key]: before + by } : others);
  }

  return (
    <>
      {keysOf(counts).length > 0 && (
        <Plate flush>
          {keysOf(counts).map((key) => (
            <Row
              key={key}
              title={inEachLanguage(
                (language) => `${counts[key]} × ${FITTINGS[key].name[language]}`,
              )}
              subtitle={zeta(key)}
              action={{ label: text.removeFitting, icon: Minus, onPress: () => count(key, -1) }}
            />
          ))}
        </Plate>
      )}
      <Select
        label={text.addFitting}
        value={null}
        options={keysOf(FITTINGS).map((value) => ({
          value,
          label: dotted(FITTINGS[value].name, zeta(value)),
        }))}
        onChange={(key) => count(key, 1)}
      />
    </>
  );
}
