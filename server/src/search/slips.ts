/**
 * How many slips of the finger (a letter added, dropped, changed, or swapped with the next) turn
 * each beginning of `word` into `typed`. The last entry is for the whole word.
 */
export function slipsByLength(typed: string, word: string): number[] {
  const at = (row: number[], length: number): number => row[length] ?? Infinity;
  let twoBack: number[] = [];
  let previous = Array.from({ length: word.length + 1 }, (_, length) => length);

  for (let i = 0; i < typed.length; i += 1) {
    const row = [i + 1];
    for (let j = 0; j < word.length; j += 1) {
      const swapped = i > 0 && j > 0 && typed[i] === word[j - 1] && typed[i - 1] === word[j];
      row.push(
        Math.min(
          at(previous, j) + (typed[i] === word[j] ? 0 : 1),
          at(previous, j + 1) + 1,
          at(row, j) + 1,
          swapped ? at(twoBack, j - 1) + 1 : Infinity,
        ),
      );
    }
    [twoBack, previous] = [previous, row];
  }
  return previous;
}
