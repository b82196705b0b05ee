import { termName } from '@tarima/contract';
import { i18n, loadLanguage } from '../../locales/i18n';

const languagesByContext = new WeakMap();

/** Records the language in which the pages of `context` start. */
export async function registerLanguage(context, language) {
  await loadLanguage(language);
  languagesByContext.set(context, language);
}

/** The app's `t` in the language of `page`. */
export const getTranslator = (page) => i18n.getFixedT(languagesByContext.get(page.context()));

/** The name of one of the contract's terms in the language of `page`. */
export const getTermName = (page, term) => termName(term, languagesByContext.get(page.context()));
