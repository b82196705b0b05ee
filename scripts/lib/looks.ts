import { SetupError } from '../../server/src/setup-error';

/** The first of each is the default. */
const CHOICES = {
  theme: ['black', 'charcoal', 'light'],
  language: ['en', 'es'],
  width: ['390', '320', '1280'],
};

type Aspect = keyof typeof CHOICES;

/** One way in which `npm run screens` shows the app. */
export type Look = Record<Aspect, string>;

export function formatLookName({ theme, language, width }: Look): string {
  return `${theme}-${language}-${width}`;
}

/** Every combination of what was asked for. With `all`, an aspect left open takes each value. */
export function chooseLooks(asked: Partial<Record<Aspect, string[]>> & { all?: boolean }): Look[] {
  function valuesOf(aspect: Aspect): string[] {
    const choices = CHOICES[aspect];
    const values = asked[aspect] ?? (asked.all ? choices : choices.slice(0, 1));
    if (values.every((value) => choices.includes(value))) return values;
    throw new SetupError(`--${aspect} takes one of ${choices.join(', ')}.`);
  }

  return valuesOf('theme').flatMap((theme) =>
    valuesOf('language').flatMap((language) =>
      valuesOf('width').map((width) => ({ theme, language, width })),
    ),
  );
}
