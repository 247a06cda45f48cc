import type { Content } from 'pdfmake/interfaces';
import type { FrozenQuote } from '@/domain/frozenDocument';
import { formatInstant } from '@/i18n/format';
import { cells, stamp, textLines } from './style';

/** The withdrawal notice, then its form. */
export function withdrawalPage({ withdrawal }: FrozenQuote): Content[] {
  if (!withdrawal) return [];
  const { notice, form } = withdrawal;
  const spaced =
    (gap: number) =>
    (text: string): Content => ({ text, margin: [0, 0, 0, gap] });
  return [
    { text: notice.title, style: 'name', fontSize: 12, margin: [0, 14, 0, 0] },
    ...notice.sections.flatMap(({ title, paragraphs }): Content[] => [
      { text: title, style: 'strong', margin: [0, 6, 0, 3] },
      ...paragraphs.map(spaced(4)),
    ]),
    {
      stack: [
        cells([
          [
            { text: form.title, style: 'name', fontSize: 12, margin: [0, 2, 0, 4] },
            ...form.paragraphs.map(spaced(17)),
          ],
        ]),
      ],
      margin: [0, 12, 0, 0],
    },
  ];
}

/** What a signed quote ends with. It has its own page, since the form before it may be cut out. */
export function evidencePage({ signature, evidence, withdrawal }: FrozenQuote): Content[] {
  if (!signature || !evidence) return [];
  const fact = (label: string, ...lines: string[]): Content =>
    cells([[stamp(label), textLines(lines)]]);
  return [
    {
      unbreakable: true,
      pageBreak: withdrawal ? 'before' : undefined,
      stack: [
        { text: 'Preuve de signature', style: 'name', margin: [0, 0, 0, 6] },
        fact(
          'Signature électronique simple, tracée sur l’appareil de l’entreprise',
          signature.name,
          `${formatInstant(signature.signedAt)} (${signature.timeZone}), soit ${signature.signedAt}`,
        ),
        ...(evidence.consents.length > 0
          ? [
              fact(
                'Cases cochées par le signataire',
                ...evidence.consents.map((consent) => `• ${consent}`),
              ),
            ]
          : []),
        fact('Empreinte SHA-256 du PDF présenté avant la signature', evidence.shownSha256),
      ],
    },
  ];
}
