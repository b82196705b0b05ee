const SIGNED_MEDIA_URL = /^https?:\S+\/media\/[\da-f-]{36}\?expires=\d+&signature=/;

/**
 * A `JSON.stringify` replacer that empties the URLs of private files. A signature soon expires and
 * opens the file to whoever has it, so only the media id beside it is stored.
 */
export function omitSignedUrl(key: string, value: unknown): unknown {
  const isSigned = key.endsWith('url') && typeof value === 'string' && SIGNED_MEDIA_URL.test(value);
  return isSigned ? '' : value;
}
