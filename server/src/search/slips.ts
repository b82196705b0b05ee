/** How many letters of the typed word and of the meant one each kind of slip takes up. */
// prettier-ignore
const SLIPS = [[1, 0], [0, 1], [1, 1]] as const;
const WITH_SWAP = [...SLIPS, [2, 2]] as const;

/**
 * Whether so many slips of the finger (a letter added, dropped, changed, or swapped with the next)
 * can turn `word`, or else just its `start`, into `typed`.
 */
export function isWithinSlips(
  slips: number,
  typed: string,
  word: string,
  part: 'whole' | 'start' = 'whole',
): boolean {
  if (part === 'whole' && Math.abs(typed.length - word.length) > slips) return false;
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at += 1;
  if (at === typed.length) return true;
  if (slips === 0) return false;

  const swapped = typed[at] === word[at + 1] && typed[at + 1] === word[at];
  return (swapped ? WITH_SWAP : SLIPS).some(([ofTyped, ofWord]) =>
    isWithinSlips(slips - 1, typed.slice(at + ofTyped), word.slice(at + ofWord), part),
  );
}
