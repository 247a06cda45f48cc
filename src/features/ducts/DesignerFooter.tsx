import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { autoSize, raiseAndSize } from '@/domain/ducts/autoSize';
import { measured } from '@/domain/sizingText';
import { plural, type Message } from '@/i18n/message';
import { validateNetwork } from '@/services/ducts/networks';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Gauge } from '@/ui/Gauge';
import { Inline } from '@/ui/layout';
import { useOverlays } from '@/ui/overlays';
import { useServices } from '@/ui/services';
import { Text } from '@/ui/Text';
import { size } from '@/ui/tokens';
import { NotSaved } from '@/ui/useDraft';
import { pdfText } from '../pdf/PdfScreen';
import type { Designer } from './Designer';
import { describePressure, text as shared } from './text';

/** The room left on the gauge past the available pressure. */
const PAST_LIMIT = 1.2;

const text = {
  size: { en: 'Size for me', fr: 'Dimensionner' },
  sized: { en: 'No size needs to change', fr: 'Aucune dimension à changer' },
  tooWeak: {
    en: 'No standard sizes fit the available pressure',
    fr: 'La pression disponible ne suffit pas',
  },
  raiseBody: {
    en: 'This unit can give more. Its pressure will have to be set at commissioning, as its manual says.',
    fr: 'Cette unité peut en donner plus. Sa pression sera à régler à la mise en service, selon sa notice.',
  },
  raise: (pressure: Message): Message => ({
    en: `Raise it to ${pressure.en} and size`,
    fr: `Passer à ${pressure.fr} et dimensionner`,
  }),
  validate: { en: 'Validate network', fr: 'Valider le réseau' },
  errors: (count: number): Message =>
    plural(
      count,
      { en: '1 error', fr: '1 erreur' },
      { en: `${count} errors`, fr: `${count} erreurs` },
    ),
  flags: (count: number): Message =>
    plural(
      count,
      { en: '1 flag', fr: '1 alerte' },
      { en: `${count} flags`, fr: `${count} alertes` },
    ),
};

interface Props {
  id: string;
  designer: Designer;
  validated: boolean;
}

export const DesignerFooter = observer(function DesignerFooter({
  id,
  designer,
  validated,
}: Props): ReactElement {
  const ctx = useServices();
  const { ask, toast } = useOverlays();
  const { totalPa, errors, flags } = designer.analysis;
  const { availablePa } = designer.content.unit;
  // A drawing that is only begun is not yet wrong.
  const begun = designer.content.sections.length > 0;

  async function sizeAll(): Promise<void> {
    const before = designer.content;
    try {
      designer.change(autoSize(before));
      if (designer.content === before) toast({ text: text.sized });
    } catch (refusal) {
      const raised = raiseAndSize(before);
      if (!raised) throw refusal;
      const confirm = text.raise(measured(raised.unit.availablePa ?? 0, 'Pa', 1));
      if (await ask({ title: text.tooWeak, body: text.raiseBody, confirm }))
        designer.change(raised);
    }
  }

  async function validate(): Promise<void> {
    if (errors.length > 0) return designer.open('problems', errors[0]?.target);
    await designer.flush();
    await validateNetwork(ctx, id);
  }

  return (
    <>
      <NotSaved draft={designer} />
      <Inline>
        <Pressable role="button" style={styles.gauge} onPress={() => designer.open('unit')}>
          <Inline wrap spread gap="none">
            <Text variant="label" colour="muted">
              {shared.critical}
            </Text>
            <Text variant="strong" testID="critical-path">
              {describePressure(totalPa, availablePa)}
            </Text>
          </Inline>
          <Gauge
            label={shared.critical}
            value={totalPa}
            max={Math.max(totalPa, (availablePa ?? 0) * PAST_LIMIT)}
            marks={availablePa === null ? [] : [availablePa]}
            tone={
              availablePa === null || !begun ? 'neutral' : totalPa > availablePa ? 'bad' : 'good'
            }
          />
        </Pressable>
        {begun && errors.length + flags.length > 0 ? (
          <Pressable
            role="button"
            style={styles.problems}
            onPress={() => designer.open('problems')}
          >
            {errors.length > 0 ? (
              <Badge tone="bad" label={text.errors(errors.length)} />
            ) : (
              <Badge tone="warn" label={text.flags(flags.length)} />
            )}
          </Pressable>
        ) : (
          <Badge
            tone={validated ? 'good' : 'neutral'}
            label={validated ? shared.validated : shared.toValidate}
          />
        )}
      </Inline>
      {validated ? (
        <Inline wrap>
          <Button grow label={pdfText.preview} onPress={() => router.push(`/ducts/${id}/pdf`)} />
          <Button
            grow
            label={shared.addToQuote}
            variant="primary"
            onPress={() => designer.open('parts')}
          />
        </Inline>
      ) : (
        <Inline wrap>
          <Button grow label={text.size} onPress={sizeAll} />
          <Button
            grow
            label={text.validate}
            variant={errors.length > 0 ? 'secondary' : 'primary'}
            onPress={validate}
          />
        </Inline>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  gauge: { flex: 1, minHeight: size.target },
  problems: { minHeight: size.target, justifyContent: 'center' },
});
