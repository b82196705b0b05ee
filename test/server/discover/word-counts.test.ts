import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { PROFILES } from '../../../server/src/discover/labels';
import { lookUp } from '../../../server/src/search/dictionary';
import { recountWords } from '../../../server/src/search/recount-words';
import { typedWords } from '../../../server/src/search/typed-words';
import { WordCounts } from '../../../server/src/search/word-counts';
import { testServer } from '../../support/server';

const server = await testServer();
const { pool } = server.context;
const [searcher] = await Promise.all(
  ['Uno', 'Dos', 'Tres'].map((name) => server.member({ display_name: `Sound Garden ${name}` })),
);

/** The far future keeps the scheduled job from claiming a recount of its own. */
async function recountAt(time) {
  await recountWords(server.db, PROFILES);
  await server.db.query(
    `INSERT INTO search_recounts VALUES ($1, $2) ON CONFLICT (corpus) DO UPDATE SET analysed_at = $2`,
    [PROFILES.table, time],
  );
}
await recountAt('2100-01-01');
await vi.waitUntil(() => PROFILES.loadWordCounts(pool), { timeout: 20_000 });

afterEach(() => vi.restoreAllMocks());

test('counts of words and completions equal a linear scan', () => {
  const word = fc.string({
    unit: fc.constantFrom('a', 'b', '1', 'ж', '𠮷', 'ﬁ'),
    minLength: 1,
    maxLength: 3,
  });
  const property = fc.property(fc.dictionary(word, fc.nat(500)), word, (uses, asked) => {
    const entries = Object.entries(uses);
    const counts = new WordCounts(
      entries.map((entry) => entry.join(' ')),
      0,
    );
    const completions = entries.filter(([known]) => known !== asked && known.startsWith(asked));
    expect(counts.countWord(asked)).toBe(uses[asked] ?? 0);
    expect(counts.countCompletions(asked)).toBe(
      completions.reduce((sum, [, count]) => sum + count, 0),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('words that several profiles hold are looked up without reading search_words', async () => {
  const query = vi.spyOn(pool, 'query');
  const { uses, completions } = await lookUp(pool, PROFILES, typedWords('garden sou'));
  expect([uses.get('garden'), completions]).toEqual([3, 3]);
  expect(JSON.stringify(query.mock.calls)).not.toContain('search_words');
});

test('a word saved after the recount is found, not corrected to a counted one', async () => {
  const { profile } = await server.member({ display_name: 'Warden' });
  expect(await searcher.searchProfiles({ query: { q: 'warden' } })).toMatchObject({
    corrected: null,
    items: [{ id: profile.id }],
  });
});

test('two counted words find a name saved as one word after the recount', async () => {
  const { profile } = await server.member({ display_name: 'Soundgarden' });
  const { items } = await searcher.searchProfiles({ query: { q: 'sound garden' } });
  expect(items.map(({ id }) => id)).toContain(profile.id);
});

test('a later recount replaces the counts within a minute', async () => {
  await server.member({ display_name: 'Tardíos' });
  await recountAt('2100-01-02');

  vi.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 60_000);
  const countNewWord = async () => (await PROFILES.loadWordCounts(pool))?.countWord('tardios');
  await expect.poll(countNewWord).toBe(1);
});
