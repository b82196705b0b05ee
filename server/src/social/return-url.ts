import { webAppUrl, type Settings } from '../settings';

/** The address in its normal form if it leads into our own app, on a phone or on the web. */
export function allowedReturnUrl(settings: Settings, address: string): string | null {
  if (!URL.canParse(address)) return null;
  const { href } = new URL(address);
  const homes = ['tarima://', new URL(`${webAppUrl(settings)}/`).href];
  return homes.some((home) => href.startsWith(home)) ? href : null;
}
