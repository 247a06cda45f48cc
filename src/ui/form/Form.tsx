import { FormikProvider, setIn, useFormik, type FormikErrors, type FormikValues } from 'formik';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import isEqual from 'react-fast-compare';
import type { z } from 'zod';
import { reasonOf } from '@/domain/fields';
import type { Context } from '@/services/context';
import { formDraft } from '@/services/formDrafts';
import { useT } from '../language';
import { Loaded } from '../Loaded';
import { useOverlays } from '../overlays';
import { useServices } from '../services';
import { useQueryOnce } from '../useQuery';

const DRAFT_DELAY_MS = 250;
/** Validation redraws the form twice, and a valid change may redraw a whole quote: both wait until the key is painted. */
const FOLLOW_DELAY_MS = 30;

const text = {
  restored: { en: 'Unsaved entries restored', fr: 'Saisie en cours retrouvée' },
  check: { en: 'Check the form', fr: 'Vérifiez le formulaire' },
};

interface Controls {
  /** Validates, then calls `onSubmit` or goes to the first error. True once it is saved. */
  submit: () => Promise<boolean>;
  /** Text fields by name, in the order that they appeared. */
  inputs: Map<string, { focus(): void }>;
}

const ControlsContext = createContext<Controls | null>(null);

export function useFormControls(): Controls {
  const controls = useContext(ControlsContext);
  if (!controls) throw new Error('A field needs a Form above it');
  return controls;
}

interface Props<Values, Parsed> {
  /** Takes the values as typed and gives clean ones. */
  schema: z.ZodType<Parsed, Values>;
  initialValues: NoInfer<Values>;
  /** Returning false keeps the draft: the user backed out of a question. */
  onSubmit?: (parsed: Parsed, typed: Values) => unknown;
  /** Called at each change, with the values as typed. */
  onChange?: (typed: Values) => void;
  /** For forms that save as they change: called at each change that leaves the form valid. */
  onValidChange?: (parsed: Parsed) => void;
  /** Keeps what is typed under this name until it is submitted, through a back gesture or a kill. */
  draftKey?: string;
  children: ReactNode;
}

function LiveForm<Values extends FormikValues, Parsed>(
  props: Props<Values, Parsed> & { draft: Partial<Values> },
): ReactElement {
  const { schema, onSubmit, onValidChange, draftKey, draft, children } = props;
  const ctx = useServices();
  const overlays = useOverlays();
  const t = useT();
  const [saved, setSaved] = useState(props.initialValues);
  const [start] = useState({ ...saved, ...draft });
  const [inputs] = useState<Controls['inputs']>(new Map());
  const pendingChange = useRef<(() => void) | null>(null);
  const pendingDraft = useRef<(() => void) | null>(null);
  const formik = useFormik<Values>({
    initialValues: start,
    validateOnChange: false,
    onSubmit: () => undefined,
    validate: (values) =>
      (schema.safeParse(values).error?.issues ?? []).reduceRight<FormikErrors<Values>>(
        (errors, issue) =>
          setIn(errors, issue.path.join('.') || 'form', t(reasonOf(issue))) as FormikErrors<Values>,
        {},
      ),
  });

  const changed = useEffectEvent((values: Values) => {
    props.onChange?.(values);
    pendingChange.current = () => {
      pendingChange.current = null;
      const parsed = onValidChange && schema.safeParse(values);
      if (parsed?.success) onValidChange?.(parsed.data);
    };
    if (!draftKey) return;
    const typed = Object.fromEntries(
      Object.entries(values).filter(([name, value]) => !isEqual(value, saved[name])),
    );
    pendingDraft.current = () => {
      pendingDraft.current = null;
      formDraft(draftKey).set(ctx, typed).catch(overlays.fail);
    };
  });
  const follow = useEffectEvent(() => {
    pendingChange.current?.();
    void formik.validateForm();
  });
  useEffect(() => {
    if (formik.values === formik.initialValues) return;
    pendingChange.current?.();
    changed(formik.values);
    const timers = [
      setTimeout(follow, FOLLOW_DELAY_MS),
      setTimeout(() => pendingDraft.current?.(), DRAFT_DELAY_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [formik.values, formik.initialValues]);

  const opened = useEffectEvent(() => {
    if (!isEqual(start, saved)) overlays.toast({ text: text.restored });
  });
  useEffect(() => {
    opened();
    return () => {
      pendingChange.current?.();
      pendingDraft.current?.();
    };
  }, []);

  async function submit(): Promise<boolean> {
    pendingChange.current?.();
    const parsed = schema.safeParse(formik.values);
    if (!parsed.success) {
      const { issues } = parsed.error;
      const names = issues.map((issue) => issue.path.join('.'));
      await formik.setTouched(
        names.reduce(
          (touched, name) => setIn(touched, name || 'form', true) as typeof touched,
          formik.touched,
        ),
      );
      const first = [...inputs].find(([name]) => names.includes(name));
      if (first) first[1].focus();
      else if (issues[0]) void overlays.ask({ title: text.check, body: reasonOf(issues[0]) });
      return false;
    }
    pendingDraft.current?.();
    if ((await onSubmit?.(parsed.data, formik.values)) === false) return false;
    setSaved(formik.values);
    if (draftKey) await formDraft(draftKey).clear(ctx);
    return true;
  }

  return (
    <FormikProvider value={formik}>
      <ControlsContext value={{ submit, inputs }}>{children}</ControlsContext>
    </FormikProvider>
  );
}

function readDraft(ctx: Context, key: string): Promise<Record<string, unknown>> {
  return formDraft(key).get(ctx);
}

function DraftedForm<Values extends FormikValues, Parsed>(
  props: Props<Values, Parsed> & { draftKey: string },
): ReactElement {
  const query = useQueryOnce(readDraft, props.draftKey);
  return (
    <Loaded query={query}>
      {(draft) => <LiveForm {...props} draft={draft as Partial<Values>} />}
    </Loaded>
  );
}

/** Formik with a zod schema. Put it around the Screen or Sheet, so that the footer can submit. */
export function Form<Values extends FormikValues, Parsed>(
  props: Props<Values, Parsed>,
): ReactElement {
  const { draftKey } = props;
  return draftKey ? (
    <DraftedForm key={draftKey} {...props} draftKey={draftKey} />
  ) : (
    <LiveForm {...props} draft={{}} />
  );
}
