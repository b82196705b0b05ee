const HEIGHTS = { 320: 640, 390: 844, 1280: 800 };
const LOCALES = { en: 'en-GB', es: 'es-ES' };

const persisted = (name, state) => ({ name, value: JSON.stringify({ state, version: 0 }) });

/**
 * The options of a browser context that stands for one person's device: signed in `as` someone,
 * with location granted at `position`. Anything else goes to Playwright as it is.
 */
export function deviceOptions(origin, { as, position, theme, language, width, ...others }) {
  const localStorage = [persisted('tarima.preferences', { theme, language })];
  if (as) {
    const session = { token: as.token, userId: as.user.id, profileId: as.profile?.id ?? null };
    localStorage.push(persisted('tarima.session', session));
  }

  return {
    baseURL: origin,
    viewport: { width: Number(width), height: HEIGHTS[width] ?? HEIGHTS[390] },
    locale: LOCALES[language],
    timezoneId: 'Europe/Madrid',
    colorScheme: theme === 'light' ? 'light' : 'dark',
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    // Whatever is not granted is denied, where a browser would otherwise wait for an answer.
    permissions: position ? ['geolocation'] : [],
    geolocation: position && { latitude: position.lat, longitude: position.lng },
    ...others,
  };
}
