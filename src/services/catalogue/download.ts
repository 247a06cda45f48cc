import { Refusal } from '@/domain/refusal';
import type { Message } from '@/i18n/message';
import type { Context } from '../context';
import type { Bytes } from '../ports';

/** How long the server may stay silent. */
const TIMEOUT_MS = 10_000;

export function unchanged({ en, fr }: Message): Refusal {
  return new Refusal({ en: `Catalogue unchanged: ${en}`, fr: `Catalogue inchangé : ${fr}` });
}

export const DAMAGED = {
  en: 'the download is damaged or incomplete. Try again later.',
  fr: 'le téléchargement est abîmé ou incomplet. Réessayez plus tard.',
};

const text = {
  noAddress: {
    en: 'this build of the app has no catalogue server.',
    fr: 'cette version de l’application n’a pas de serveur de catalogue.',
  },
  offline: {
    en: 'you are offline, or the server cannot be reached.',
    fr: 'vous êtes hors ligne, ou le serveur est injoignable.',
  },
  timeout: {
    en: 'the server did not answer within 10 seconds.',
    fr: 'le serveur n’a pas répondu en 10 secondes.',
  },
  status: (status: number): Message => ({
    en: `the server answered with error ${status}.`,
    fr: `le serveur a répondu par l’erreur ${status}.`,
  }),
};

/** Gets one published file, and stops reading as soon as it is larger than `maxBytes`. */
export async function download(ctx: Context, path: string, maxBytes: number): Promise<Bytes> {
  const control = new AbortController();
  let timer = setTimeout(() => control.abort(), TIMEOUT_MS);
  let failure = text.offline;
  try {
    const response = await ctx.catalogueHost.get(path, control.signal);
    if (!response) throw unchanged(text.noAddress);
    if (response.status !== 200 || !response.body) throw unchanged(text.status(response.status));
    failure = DAMAGED;
    const reader = response.body.getReader();
    const bytes = new Uint8Array(maxBytes);
    let size = 0;
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      if (size + chunk.value.length > maxBytes) throw unchanged(DAMAGED);
      bytes.set(chunk.value, size);
      size += chunk.value.length;
      clearTimeout(timer);
      timer = setTimeout(() => control.abort(), TIMEOUT_MS);
    }
    return bytes.slice(0, size);
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : unchanged(control.signal.aborted ? text.timeout : failure);
  } finally {
    clearTimeout(timer);
    control.abort();
  }
}
