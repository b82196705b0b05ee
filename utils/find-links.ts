/** An http or https URL, then the closing bracket that follows it, if any. Other punctuation is left out. */
const URL_PATTERN = /(https?:\/\/\S*[^\s.,;:!?)\]"'»])\)?/gi;
const UNCLOSED_BRACKET = /\([^)]*$/;

interface TextSegment {
  text: string;
  isLink: boolean;
}

/** All of `text`, with each URL as a segment. One may end in a bracket that it opens: `/Genesis_(band)`. */
export function splitAtLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of text.matchAll(URL_PATTERN)) {
    const [urlWithBracket, bareUrl = ''] = match;
    const url = UNCLOSED_BRACKET.test(bareUrl) ? urlWithBracket : bareUrl;
    segments.push({ text: text.slice(offset, match.index), isLink: false });
    segments.push({ text: url, isLink: true });
    offset = match.index + url.length;
  }
  return [...segments, { text: text.slice(offset), isLink: false }];
}

/** The distinct URLs in `text`, in order. */
export function findLinks(text: string): string[] {
  const links = splitAtLinks(text).filter(({ isLink }) => isLink);
  return [...new Set(links.map((link) => link.text))];
}
