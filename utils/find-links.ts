/** An http or https URL, then the closing bracket that follows it, if any. Other punctuation is left out. */
const URL_PATTERN = /(https?:\/\/\S*[^\s.,;:!?)\]"'»])\)?/gi;
const UNCLOSED_BRACKET = /\([^)]*$/;

/** The distinct URLs in `text`, in order. One may end in a bracket that it opens: `/Genesis_(band)`. */
export function findLinks(text: string): string[] {
  const urls = Array.from(text.matchAll(URL_PATTERN), ([urlWithBracket, url = '']) =>
    UNCLOSED_BRACKET.test(url) ? urlWithBracket : url,
  );
  return [...new Set(urls)];
}
