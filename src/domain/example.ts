import { Refusal } from './refusal';

/** The id of the example project, and of its customer. */
export const EXAMPLE_ID = 'example';

const text = {
  example: {
    en: 'This is the example project, so nothing in it can be sent, signed or invoiced. Start a new job for that.',
    fr: 'Ceci est le chantier d’exemple : rien ne peut y être envoyé, signé ni facturé. Créez un chantier pour cela.',
  },
};

export function requireReal(projectId: string | null): void {
  if (projectId === EXAMPLE_ID) throw new Refusal(text.example);
}
