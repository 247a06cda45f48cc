import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { dotted } from '@/i18n/message';
import type { Circuit } from '@/services/units/circuits';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { describeFilling } from './UnitRow';

const text = {
  which: { en: 'On which equipment?', fr: 'Sur quel équipement ?' },
  other: { en: 'Another unit', fr: 'Un autre équipement' },
};

interface Question {
  units: readonly Circuit[];
  /** Null is a unit that is not recorded yet. */
  onPick: (unitId: string | null) => unknown;
}

/** Asks which unit is meant, unless none is known. Render the sheet. */
export function useUnitChoice(): [
  ask: (question: Question) => unknown,
  sheet: ReactElement | null,
] {
  const [question, setQuestion] = useState<Question | null>(null);

  function pick(unitId: string | null): unknown {
    setQuestion(null);
    return question?.onPick(unitId);
  }

  return [
    (asked) => (asked.units.length > 0 ? setQuestion(asked) : asked.onPick(null)),
    question && (
      <Sheet title={text.which} onClose={() => setQuestion(null)}>
        <Plate flush>
          {question.units.map((unit) => (
            <Row
              key={unit.id}
              title={unit.equipment}
              subtitle={dotted(describeFilling(unit), unit.serial)}
              onPress={() => pick(unit.id)}
            />
          ))}
          <Row icon={Plus} title={text.other} onPress={() => pick(null)} />
        </Plate>
      </Sheet>
    ),
  ];
}
