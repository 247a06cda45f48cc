import type { CatalogueModel } from './catalogueModel';
import { compact, searchWords } from './search';

const searchTexts = new WeakMap<CatalogueModel, string>();

/** By any part of a reference, brand or range, ignoring dashes and spaces. */
export function searchModels<Model extends CatalogueModel>(
  models: readonly Model[],
  query: string,
): readonly Model[] {
  const words = searchWords(query);
  if (words.length === 0) return models;
  return models.filter((model) => {
    const text =
      searchTexts.get(model) ?? [model.reference, model.brand, model.range].map(compact).join(' ');
    searchTexts.set(model, text);
    return words.every((word) => text.includes(word));
  });
}
