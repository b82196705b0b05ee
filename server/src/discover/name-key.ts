import { withoutFillers } from '../search/typed-words';

/** A name's folded words run together, so that neither articles nor spacing tell two apart. */
export function nameKey(words: readonly string[]): string {
  return withoutFillers(words, String).join('');
}
