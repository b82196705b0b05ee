import type { Language } from '@tarima/contract';

const en = {
  languageName: 'English',
  tagline: 'Find your stage.',
  pitch: 'The free network and marketplace for musicians and the businesses around them.',
  openOnWeb: 'Open Tarima',
  openOnPhone: 'Open in the phone app',
  footer: { terms: 'Terms', privacy: 'Privacy', deletion: 'Delete account', credits: 'Credits' },
  uses: [
    {
      heading: 'Find your place',
      text: 'Rehearsal spaces, venues, studios, shops, schools and luthiers near you, with hours and prices.',
    },
    {
      heading: 'Be heard',
      text: 'Publish songs, videos and concerts for your followers and the people around you.',
    },
    {
      heading: 'Buy, sell and rent',
      text: 'New and used instruments and gear, from shops and players, with no commission.',
    },
    {
      heading: 'Get the gig',
      text: 'Write to a venue, hire a band or find a teacher in a private chat.',
    },
  ],
  forWhom: 'A profile for everyone in music',
  ratings: (count: number): string => (count === 1 ? '1 rating' : `${count} ratings`),
  unavailable: {
    title: 'Content unavailable',
    text: 'It may have been removed, or the link may be incomplete.',
  },
};

export type PageTexts = typeof en;

const es: PageTexts = {
  languageName: 'Español',
  tagline: 'Encuentra tu escenario.',
  pitch: 'La red y el mercado gratuitos para los músicos y los negocios que los rodean.',
  openOnWeb: 'Abrir Tarima',
  openOnPhone: 'Abrir en la app del móvil',
  footer: {
    terms: 'Condiciones',
    privacy: 'Privacidad',
    deletion: 'Eliminar cuenta',
    credits: 'Créditos',
  },
  uses: [
    {
      heading: 'Encuentra tu sitio',
      text: 'Locales de ensayo, salas, estudios, tiendas, escuelas y luthiers cerca de ti, con horarios y precios.',
    },
    {
      heading: 'Hazte oír',
      text: 'Publica canciones, vídeos y conciertos para tus seguidores y la gente de tu zona.',
    },
    {
      heading: 'Compra, vende y alquila',
      text: 'Instrumentos y equipo nuevos y usados, de tiendas y particulares, sin comisiones.',
    },
    {
      heading: 'Consigue el bolo',
      text: 'Escribe a una sala, contrata a un grupo o busca profesor en un chat privado.',
    },
  ],
  forWhom: 'Un perfil para cada cual en la música',
  ratings: (count) => (count === 1 ? '1 valoración' : `${count} valoraciones`),
  unavailable: {
    title: 'Contenido no disponible',
    text: 'Puede que se haya retirado o que el enlace esté incompleto.',
  },
};

export const PAGE_TEXTS: Record<Language, PageTexts> = { en, es };
