import { INSTRUMENTS } from './instruments';
import type { Vocabulary } from './term';

/** What can be taught. */
export const SUBJECTS = {
  music_theory: ['Music theory', 'Teoría musical', 'theory', 'lenguaje musical', 'solfeo'],
  ...INSTRUMENTS,
  harmony: ['Harmony', 'Armonía'],
  composition: ['Composition', 'Composición', 'songwriting'],
  improvisation: ['Improvisation', 'Improvisación'],
  ear_training: ['Ear training', 'Educación auditiva'],
  music_production: ['Music production', 'Producción musical'],
  conducting: ['Conducting', 'Dirección'],
  ensemble: ['Ensemble playing', 'Combo'],
  early_years: ['Music for toddlers', 'Música y movimiento'],
} as const satisfies Vocabulary;

export const TEACHING_LANGUAGES = {
  es: ['Spanish', 'Español', 'castellano'],
  en: ['English', 'Inglés'],
  ca: ['Catalan or Valencian', 'Catalán o valenciano', 'català'],
  eu: ['Basque', 'Euskera'],
  gl: ['Galician', 'Gallego', 'galego'],
  fr: ['French', 'Francés'],
  de: ['German', 'Alemán'],
  it: ['Italian', 'Italiano'],
  pt: ['Portuguese', 'Portugués'],
  ro: ['Romanian', 'Rumano'],
  ru: ['Russian', 'Ruso'],
  ar: ['Arabic', 'Árabe'],
  zh: ['Chinese', 'Chino'],
} as const satisfies Vocabulary;
