export const location = {
  denied: 'Tarima was not allowed to use your location',
  blocked: 'Location is turned off for Tarima in your settings',
  off: 'Location is switched off on this device',
  no_fix: 'Your position could not be found',
  allowInBrowser: "Allow location for this site in your browser's settings, then try again",
} as const;
