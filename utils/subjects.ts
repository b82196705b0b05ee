import { withBroaderTerms, type SUBJECTS } from '@tarima/contract';
import type { IconName } from '@/constants/icons';

/** The subjects that Lessons offers as tiles, in display order. */
export const POPULAR_SUBJECTS: readonly { id: keyof typeof SUBJECTS; icon: IconName }[] = [
  { id: 'guitar', icon: 'guitar-acoustic' },
  { id: 'piano', icon: 'piano' },
  { id: 'vocals', icon: 'microphone-variant' },
  { id: 'music_theory', icon: 'music-clef-treble' },
  { id: 'drums', icon: 'metronome' },
  { id: 'saxophone', icon: 'saxophone' },
  { id: 'bass', icon: 'guitar-electric' },
  { id: 'violin', icon: 'violin' },
  { id: 'trumpet', icon: 'trumpet' },
];

/** A narrower subject, such as `flamenco_guitar`, takes the icon of its broader one. */
export function getSubjectIcon(subject: string): IconName {
  const subjectIds = withBroaderTerms([subject]);
  return POPULAR_SUBJECTS.find(({ id }) => subjectIds.includes(id))?.icon ?? 'music-note';
}
