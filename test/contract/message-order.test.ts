import fc from 'fast-check';
import { expect, test } from 'vitest';
import { completeUpTo, mergeMessages } from '@tarima/contract';

const numbered = (seqs) => seqs.map((seq) => ({ seq, read_at: null }));

test('however messages are shuffled, repeated and batched, each is kept once and in order', () => {
  const batches = fc.array(fc.array(fc.integer({ min: 1, max: 30 })));
  const property = fc.property(batches, (arrivals) => {
    const merged = arrivals.map(numbered).reduce((held, batch) => mergeMessages(held, batch), []);
    const seqs = new Set(arrivals.flat());
    const all = Array.from({ length: 30 }, (_, index) => index + 1);
    expect(merged).toEqual(numbered(all.filter((seq) => seqs.has(seq))));
    expect(completeUpTo(merged)).toBe(all.find((seq) => seqs.has(seq) && !seqs.has(seq + 1)) ?? 0);
  });
  fc.assert(property, { seed: 7 });
});

test('a late copy refreshes a message without making it unread again', () => {
  const read_at = '2027-01-07T10:00:00.000Z';
  const held = [{ seq: 1, read_at, image_url: 'expired' }];
  const late = [{ seq: 1, read_at: null, image_url: 'fresh' }];
  expect(mergeMessages(held, late)).toEqual([{ seq: 1, read_at, image_url: 'fresh' }]);
});
