import type { GENRES } from './genres';
import type { SUBJECTS } from './subjects';

type Id = keyof typeof GENRES | keyof typeof SUBJECTS;

// prettier-ignore
const NARROWER: Partial<Record<Id, readonly Id[]>> = {
  guitar: ['electric_guitar', 'acoustic_guitar', 'classical_guitar', 'flamenco_guitar'],
  vocals: ['soprano', 'mezzo_soprano', 'contralto', 'tenor', 'baritone', 'bass_voice', 'backing_vocals', 'cante'],
  keyboards: ['synthesizer', 'organ'],
  percussion: ['cajon', 'congas', 'snare_drum', 'bass_drum', 'marimba', 'castanets', 'tambourine'],
  music_theory: ['harmony', 'ear_training'],
  rock: ['hard_rock', 'rock_and_roll', 'progressive_rock'],
  jazz: ['swing'],
  electronic: ['house', 'techno', 'trance', 'drum_and_bass', 'ambient'],
  hip_hop: ['trap'],
  folk: ['celtic', 'jota'],
  latin: ['reggaeton', 'salsa', 'bachata', 'merengue', 'cumbia', 'bolero', 'tango', 'ranchera', 'bossa_nova'],
  classical: ['opera', 'zarzuela', 'early_music'],
};

/** Adds what each id is a kind of, so that a search for guitar finds a flamenco guitarist. */
export function withBroaderTerms(ids: readonly string[]): string[] {
  const broader = Object.entries(NARROWER)
    .filter(([, narrower]) => narrower.some((id) => ids.includes(id)))
    .map(([id]) => id);
  return [...new Set([...ids, ...broader])];
}
