import { line, problem } from '../core';

const LINK_LENGTH = { min: 1, max: 2000 } as const;

const ADDRESS = /^(?:(https?):\/\/)?([^/?#:]+)(?::(\d{1,5}))?([/?#]\S*)?$/i;
/** Names with accents are real (peña.es). A user name before the host is only ever a disguise. */
const HOST = /^(?:[\p{L}\d][\p{L}\d_-]*\.)+\p{L}[\p{L}\d-]+$/u;
const MAX_PORT = 65_535;

/** Reads a web address as people type it. Without a scheme it is https; any but http(s) gives null. */
export function parseLink(typed: string): string | null {
  const [, scheme = 'https', typedHost = '', port, rest = ''] = ADDRESS.exec(typed.trim()) ?? [];
  const host = typedHost.toLowerCase();
  if (!HOST.test(host) || Number(port) > MAX_PORT) return null;

  const path = rest.replace(/["<>\\`]/g, encodeURIComponent);
  return `${scheme.toLowerCase()}://${host}${port ? `:${port}` : ''}${path}`;
}

/** What to show of a stored link: "bandcamp.com" for "https://www.bandcamp.com/x". */
export function linkHost(link: string): string {
  return (ADDRESS.exec(link)?.[2] ?? link).replace(/^www\./, '');
}

export const linkSchema = line(LINK_LENGTH)
  .refine((typed) => parseLink(typed) !== null, problem('bad_link'))
  .overwrite((typed) => parseLink(typed) ?? typed)
  .refine((link) => link.length <= LINK_LENGTH.max, problem('too_long', LINK_LENGTH.max));
