import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { Problem, Target } from '@/domain/ducts/analysis';
import { describeProblem } from '@/domain/ducts/names';
import { common } from '@/i18n/common';
import { Button } from '@/ui/Button';
import { toneGlyphs } from '@/ui/Icon';
import { Inline } from '@/ui/layout';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { Notice } from '@/ui/Notice';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import type { Designer } from './Designer';

const text = {
  title: { en: 'To check', fr: 'À vérifier' },
  refused: {
    en: 'The network cannot be validated yet',
    fr: 'Le réseau ne peut pas encore être validé',
  },
};

export const ProblemsSheet = observer(function ProblemsSheet({
  designer,
}: {
  designer: Designer;
}): ReactElement {
  const { errors, flags } = designer.analysis;

  function goTo({ kind, target }: Problem): void {
    if (target) designer.show(target);
    else if (kind === 'noUnit' || kind === 'noSupply') {
      designer.close();
      designer.choose(kind === 'noUnit' ? 'unit' : 'supply');
    } else designer.open('unit');
  }

  return (
    <Sheet title={text.title} onClose={designer.close}>
      {errors.length > 0 && <Notice tone="bad" title={text.refused} />}
      <Plate flush>
        {[...errors, ...flags].map((problem, rank) => (
          <Row
            key={rank}
            testID="problem"
            icon={toneGlyphs[rank < errors.length ? 'bad' : 'warn']}
            danger={rank < errors.length}
            title={describeProblem(designer.content, problem)}
            onPress={() => goTo(problem)}
          />
        ))}
      </Plate>
    </Sheet>
  );
});

/** The foot of a section's or a node's sheet: what is wrong with it, and its buttons. */
export const TargetFooter = observer(function TargetFooter({
  designer,
  target,
}: {
  designer: Designer;
  target: Target;
}): ReactElement {
  const { errors, flags } = designer.analysis;
  const problem = [...errors, ...flags].find(
    (each) => each.target?.type === target.type && each.target.id === target.id,
  );

  return (
    <>
      {problem && (
        <Notice
          tone={errors.includes(problem) ? 'bad' : 'warn'}
          text={describeProblem(designer.content, problem)}
        />
      )}
      <Inline>
        <Button fill label={common.delete} variant="danger" onPress={designer.removeSelected} />
        <SubmitButton fill label={common.done} />
      </Inline>
    </>
  );
});
