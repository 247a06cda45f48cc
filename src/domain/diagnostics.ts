import { z } from 'zod';
import { compact, fold, searchWords } from './search';

const sentences = z.array(z.string().min(1)).min(1);

/** General guidance for one kind of fault, or for a symptom that shows no code. */
const guideSchema = z.object({
  id: z.string().min(1),
  title: z.string().min(1),
  /** Listed among the symptoms. */
  symptom: z.boolean(),
  /** Other words that it is searched by. */
  keywords: z.string(),
  causes: sentences,
  /** In order, after the safety checks that open every list. */
  checks: sentences,
});
type Guide = z.output<typeof guideSchema>;

export const faultCodeSchema = z.object({
  brand: z.string().min(1),
  range: z.string().min(1),
  code: z.string().min(1),
  meaning: z.string().min(1),
  guide: z.string().min(1),
  tier: z.enum(['A', 'B', 'C']),
  source: z.string().min(1),
});
type FaultCode = z.output<typeof faultCodeSchema>;

export const guidanceSchema = z.object({ safety: sentences, guides: z.array(guideSchema) });

export const diagnosticsSchema = guidanceSchema
  .extend({ codes: z.array(faultCodeSchema) })
  .refine(({ codes, guides }) => codes.every((code) => guides.some(({ id }) => id === code.guide)));
export type Diagnostics = z.output<typeof diagnosticsSchema>;

export interface DiagnosticEntry {
  id: string;
  title: string;
  /** Null for a symptom. */
  fault: FaultCode | null;
  causes: string[];
  checks: string[];
  compactCode: string;
  searchText: string;
}

/** The symptoms, then the codes. */
export function listEntries({ safety, guides, codes }: Diagnostics): DiagnosticEntry[] {
  const entry = (guide: Guide, fault: FaultCode | null): DiagnosticEntry => ({
    id: fault ? [fault.brand, fault.range, fault.code].join('|') : guide.id,
    title: fault?.meaning ?? guide.title,
    fault,
    causes: guide.causes,
    checks: [...safety, ...guide.checks],
    compactCode: compact(fault?.code ?? ''),
    searchText: fold(
      fault
        ? `${fault.code} ${fault.brand} ${fault.range} ${fault.meaning}`
        : `${guide.title} ${guide.keywords}`,
    ),
  });
  return [
    ...guides.filter(({ symptom }) => symptom).map((guide) => entry(guide, null)),
    ...codes.flatMap((fault) =>
      guides.filter(({ id }) => id === fault.guide).map((guide) => entry(guide, fault)),
    ),
  ];
}

/** A query that is a code, however it is spaced, gives that code alone. Symptoms hold for every brand. */
export function searchEntries(
  entries: readonly DiagnosticEntry[],
  query: string,
  brand: string | null,
): DiagnosticEntry[] {
  const scope = entries.filter(({ fault }) => !brand || !fault || fault.brand === brand);
  const code = compact(query);
  if (code === '') return brand ? scope.filter(({ fault }) => fault) : scope;
  const exact = scope.filter(({ compactCode }) => compactCode === code);
  const words = searchWords(query);
  return exact.length > 0
    ? exact
    : scope.filter(
        ({ searchText, compactCode }) =>
          compactCode.startsWith(code) || words.every((word) => searchText.includes(word)),
      );
}
