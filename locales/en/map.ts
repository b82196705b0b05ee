export const map = {
  pin: 'Pin',
  origin: 'Where you are searching from',
  cluster: '{{count}} results here. Zoom in',
  sharedMarker: '{{name}} and {{others}} more',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
} as const;
