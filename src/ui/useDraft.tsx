import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { common } from '@/i18n/common';
import { Button } from './Button';
import type { Draft } from './Draft';
import { describeFailure } from './failure';
import { Notice } from './Notice';
import { useOverlays } from './overlays';

type AnyDraft = Pick<Draft<unknown>, 'failure' | 'flush' | 'flushQuietly'>;

const text = {
  notSaved: { en: 'Changes not saved', fr: 'Modifications non enregistrées' },
};

/** A draft that also saves when the screen goes away or the app leaves the front. */
export function useDraft<Kind extends AnyDraft>(create: () => Kind): Kind {
  const { fail } = useOverlays();
  const [draft] = useState(create);
  useEffect(() => {
    const listener = AppState.addEventListener('change', draft.flushQuietly);
    return () => {
      listener.remove();
      draft.flush().catch(fail);
    };
  }, [draft, fail]);
  return draft;
}

export const NotSaved = observer(function NotSaved({
  draft,
}: {
  draft: AnyDraft;
}): ReactElement | null {
  if (draft.failure === null) return null;
  return (
    <Notice tone="bad" title={text.notSaved} text={describeFailure(draft.failure)}>
      <Button label={common.retry} onPress={draft.flush} />
    </Notice>
  );
});
