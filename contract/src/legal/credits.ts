import type { Language } from '../core';
import type { LegalSection, LegalText } from './document';

const WORKS = [
  {
    name: 'GeoNames',
    en: 'Towns, regions and time zones come from GeoNames. We keep a selection of its records and fields.',
    es: 'Las localidades, regiones y zonas horarias proceden de GeoNames. Conservamos una selección de sus registros y campos.',
    links: [
      { label: 'geonames.org', url: 'https://www.geonames.org' },
      { label: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
    ],
  },
  {
    name: 'Natural Earth',
    en: "The coasts and borders on the browser's map are from Natural Earth, in the public domain.",
    es: 'Las costas y fronteras del mapa del navegador son de Natural Earth, de dominio público.',
    links: [{ label: 'naturalearthdata.com', url: 'https://www.naturalearthdata.com' }],
  },
  {
    name: 'Inter',
    en: 'The typeface is Inter, by Rasmus Andersson and the Inter Project Authors.',
    es: 'La tipografía es Inter, de Rasmus Andersson y los autores del proyecto Inter.',
    links: [
      { label: 'rsms.me/inter', url: 'https://rsms.me/inter/' },
      { label: 'SIL OFL 1.1', url: 'https://openfontlicense.org' },
    ],
  },
  {
    name: 'Material Icons',
    en: 'The icons are Material Icons, by Google, and Material Design Icons, by Pictogrammers.',
    es: 'Los iconos son Material Icons, de Google, y Material Design Icons, de Pictogrammers.',
    links: [
      { label: 'fonts.google.com/icons', url: 'https://fonts.google.com/icons' },
      { label: 'pictogrammers.com', url: 'https://pictogrammers.com' },
      { label: 'Apache 2.0', url: 'https://www.apache.org/licenses/LICENSE-2.0' },
    ],
  },
];

function sectionsIn(language: Language): LegalSection[] {
  return WORKS.map((work) => ({
    heading: work.name,
    paragraphs: [work[language]],
    links: work.links,
  }));
}

export const credits: LegalText = {
  en: () => ({
    title: 'Credits',
    summary: 'Tarima stands on work that others share freely. Thank you.',
    sections: sectionsIn('en'),
  }),
  es: () => ({
    title: 'Créditos',
    summary: 'Tarima se apoya en el trabajo que otros comparten libremente. Gracias.',
    sections: sectionsIn('es'),
  }),
};
