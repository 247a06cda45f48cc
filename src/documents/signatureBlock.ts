import type { Content } from 'pdfmake/interfaces';
import type { FrozenQuote } from '@/domain/frozenDocument';
import type { Drawing } from '@/domain/signature';
import { formatInstant } from '@/i18n/format';
import { cells, INK, stamp } from './style';

const BOX: [number, number] = [220, 70];

export function drawn({ width, height, paths }: Drawing, fit = BOX): Content {
  const strokes = paths.map((path) => `<path fill="${INK}" d="${path}"/>`).join('');
  return {
    svg: `<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${strokes}</svg>`,
    fit,
  };
}

/** Both signatures, or the boxes in which to give them on paper. */
export function signatureBlock({ signature, seller }: FrozenQuote): Content {
  const words = signature
    ? [
        { text: signature.name, style: 'strong' },
        { text: `Signé le ${formatInstant(signature.signedAt)} (${signature.timeZone})` },
      ]
    : [{ text: 'Nom, date et signature du client' }];
  const blank: Content = { text: ' ', margin: [0, 0, 0, 50] };
  const own = seller.legal.signature;
  return cells([
    [stamp('Pour l’entreprise'), { text: seller.name, style: 'strong' }, own ? drawn(own) : blank],
    [stamp('Bon pour accord'), ...words, signature ? drawn(signature.drawing) : blank],
  ]);
}
