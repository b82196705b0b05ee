/** An http or https URL, without the punctuation that ends the sentence around it. */
const URL_PATTERN = /https?:\/\/\S*[^\s.,;:!?)\]"'»]/gi;

/** The distinct URLs in `text`, in order. */
export function findLinks(text: string): string[] {
  return [...new Set(text.match(URL_PATTERN))];
}
