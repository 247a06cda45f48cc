import { defineSetting, type Setting } from './settings';

/** The fields of a form that were changed and not yet saved. */
export function formDraft(key: string): Setting<Record<string, unknown>> {
  return defineSetting(`draft:${key}`, {}, { unseen: true });
}
