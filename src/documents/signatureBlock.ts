import type { Content } from 'pdfmake/interfaces';
import type { Drawing, Signature } from '@/domain/signature';
import { formatInstant } from '@/i18n/format';
import { cells, INK, stamp } from './style';

const BOX: [number, number] = [220, 70];

function drawn({ width, height, paths }: Drawing): Content {
  const strokes = paths.map((path) => `<path fill="${INK}" d="${path}"/>`).join('');
  return {
    svg: `<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${strokes}</svg>`,
    fit: BOX,
  };
}

/** The customer's agreement, or the box in which to give it on paper. */
export function signatureBlock(signature: Signature | null): Content {
  const words = signature
    ? [
        { text: signature.name, style: 'strong' },
        { text: `Signé le ${formatInstant(signature.signedAt)} (${signature.timeZone})` },
      ]
    : [{ text: 'Nom, date et signature du client' }];
  return cells([
    [stamp('Bon pour accord'), ...words],
    signature ? drawn(signature.drawing) : { text: ' ', margin: [0, 0, 0, 56] },
  ]);
}
