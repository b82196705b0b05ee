/** Sorts after every UTF-16 code unit of a word. */
const LAST_CODE_UNIT = '\uFFFF';

/** How many rows hold each word of a corpus, and each prefix, found by binary search. */
export class WordCounts {
  private readonly entries: readonly string[];
  /** At each index, the sum of the counts of all earlier entries. */
  private readonly runningTotals: number[] = [0];

  /** Each entry is a word, a space and its count: far less memory than an object for each. */
  constructor(
    entries: readonly string[],
    readonly rowCount: number,
  ) {
    this.entries = entries.toSorted();
    let total = 0;
    for (const entry of this.entries) {
      total += Number(entry.slice(entry.lastIndexOf(' ')));
      this.runningTotals.push(total);
    }
  }

  countWord(word: string): number {
    return this.countPrefix(`${word} `);
  }

  /** The total of the longer words that start with `word`. */
  countCompletions(word: string): number {
    return this.countPrefix(word) - this.countWord(word);
  }

  private countPrefix(prefix: string): number {
    return this.countBefore(prefix + LAST_CODE_UNIT) - this.countBefore(prefix);
  }

  private countBefore(text: string): number {
    let low = 0;
    let high = this.entries.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if ((this.entries[middle] ?? '') < text) low = middle + 1;
      else high = middle;
    }
    return this.runningTotals[low] ?? 0;
  }
}
