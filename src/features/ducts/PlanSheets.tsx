import type { ReactElement } from 'react';
import { z } from 'zod';
import { withPlan } from '@/domain/ducts/editing';
import { lengthField } from '@/domain/ducts/schemas';
import { common } from '@/i18n/common';
import { importPlan, type Media } from '@/services/media/media';
import type { PictureSource } from '@/services/ports';
import { Button } from '@/ui/Button';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { NumberField } from '@/ui/form/TextField';
import { Inline } from '@/ui/layout';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import { MediaGrid } from '../media/MediaGrid';
import { mediaText } from '../media/text';
import type { Designer } from './Designer';
import { text as shared } from './text';

const scaleSchema = z.object({ lengthM: lengthField });

const text = {
  grid: { en: 'Grid', fr: 'Quadrillage' },
  real: { en: 'Real length between the two points', fr: 'Longueur réelle entre les deux points' },
};

export function PlanSheet({
  designer,
  projectId,
}: {
  designer: Designer;
  projectId: string;
}): ReactElement {
  const ctx = useServices();

  function drawOn(media: Media | null): void {
    designer.change(withPlan(designer.content, media));
    designer.close();
    designer.viewport.fit();
    designer.choose(media ? 'scale' : 'select');
  }

  const pick = (source: PictureSource) => async () => {
    const media = await importPlan(ctx, projectId, source);
    if (media) drawOn(media);
  };

  return (
    <Sheet
      title={shared.plan}
      scroll={false}
      onClose={designer.close}
      footer={
        <Inline wrap>
          <Button grow label={text.grid} onPress={() => drawOn(null)} />
          <Button grow label={mediaText.library} onPress={pick('library')} />
          <Button grow label={mediaText.camera} variant="primary" onPress={pick('camera')} />
        </Inline>
      }
    >
      <MediaGrid owner="projectId" id={projectId} onPick={drawOn} />
    </Sheet>
  );
}

export function ScaleSheet({ designer }: { designer: Designer }): ReactElement {
  return (
    <Form
      schema={scaleSchema}
      initialValues={{ lengthM: '' }}
      onSubmit={({ lengthM }) => designer.setScale(lengthM)}
    >
      <Sheet
        title={shared.scale}
        onClose={designer.close}
        footer={<SubmitButton label={common.done} />}
      >
        <NumberField name="lengthM" label={text.real} unit="m" autoFocus />
      </Sheet>
    </Form>
  );
}
