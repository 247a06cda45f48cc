export type Language = 'fr' | 'en';

/** A text in both languages. One with parameters is a function that returns a `Message`. */
export type Message = Readonly<Record<Language, string>>;

/** What a screen shows: the app's own words, or the user's, which are never translated. */
export type Label = Message | string;

function translate(label: Label, language: Language): string {
  return typeof label === 'string' ? label : label[language];
}

/** Builds a message from a function of the language, such as a number format. */
export function inEachLanguage(write: (language: Language) => string): Message {
  return { en: write('en'), fr: write('fr') };
}

/** Picks the singular or the plural. French keeps the singular below two, zero included. */
export function plural(count: number, one: Message, other: Message): Message {
  return { en: count === 1 ? one.en : other.en, fr: Math.abs(count) < 2 ? one.fr : other.fr };
}

/** The parts that are not empty, with a dot between them. */
export function dotted(...parts: (Label | false | null)[]): Message {
  return inEachLanguage((language) =>
    parts.flatMap((part) => (part ? [translate(part, language)] : [])).join(' · '),
  );
}
