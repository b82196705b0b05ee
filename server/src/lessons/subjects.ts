import { foldText, idNamed, SUBJECTS, withBroaderTerms } from '@tarima/contract';

const IDS_BY_SYNONYM = new Map(
  Object.entries(SUBJECTS).flatMap(([id, [, , ...synonyms]]) =>
    synonyms.map((synonym) => [foldText(synonym), id]),
  ),
);

interface Subject {
  /** Its id in `SUBJECTS`, if it is one of them. */
  readonly id: string | undefined;
  /** What it is filed under. */
  readonly topic: string;
}

/** "Guitarra flamenca" is `flamenco_guitar`, filed under `guitar`; "Solfeo" is `music_theory`. */
export function readSubject(typed: string): Subject {
  const id = idNamed(SUBJECTS, typed) ?? IDS_BY_SYNONYM.get(foldText(typed));
  return { id, topic: withBroaderTerms(id ? [id] : []).at(-1) ?? foldText(typed) };
}
