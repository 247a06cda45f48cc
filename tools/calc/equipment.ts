import { z } from 'zod';
import { checkGroup } from '@/domain/compatibility';
import { newGroup } from '@/domain/equipmentSet';
import { Refusal } from '@/domain/refusal';
import { bundledRelease, readModels } from '@/services/catalogue/release';

const equipmentInput = z.object({ outdoor: z.string(), indoor: z.array(z.string()) });

export async function equipmentJob(input: unknown): Promise<object> {
  const { outdoor, indoor } = equipmentInput.parse(input);
  const models = new Map((await readModels(bundledRelease)).map((model) => [model.id, model]));
  const missing = [outdoor, ...indoor].find((id) => !models.has(id));
  if (missing !== undefined)
    throw new Refusal({
      en: `${missing} is not in the catalogue.`,
      fr: `${missing} n’est pas au catalogue.`,
    });
  return {
    verdict: checkGroup(
      newGroup(
        outdoor,
        indoor.map((modelId) => ({ modelId, roomId: null })),
      ),
      models,
    ).verdict,
  };
}
