import { Random } from '../../../scripts/lib/random';
import { closeUp, productShot, type Good } from '../art/goods';
import { picture } from '../files';
import { isLead } from '../cast/leads';
import { named, type Member } from '../load/loader';
import type { Draft } from './draft';
import { STOCK, type Item } from './stock';

const ACCESSORIES: Good[] = [
  'combo',
  'stack',
  'speakers',
  'pedal',
  'mic',
  'headphones',
  'turntable',
  'metronome',
];

export function draftListing(
  author: Member,
  [good, finish, price, title, body, terms]: Item,
): Draft {
  const shot = productShot(good, finish);
  const colours = new Random(title).int(0, 99);
  const views = isLead(author) ? [shot, closeUp(shot)] : [shot];
  return {
    author,
    input: {
      kind: 'marketplace',
      body,
      listing: {
        title,
        deal: terms?.rent_period ? 'rent' : 'sale',
        category: ACCESSORIES.includes(good) ? 'accessory' : 'instrument',
        condition: 'used',
        price: price.toFixed(2),
        currency: author.currency,
        city: author.city,
        ...terms,
      },
    },
    files: views.map((view, index) => picture(`${title} ${index}`, view, colours)),
  };
}

export function draftListings(members: Member[]): Draft[] {
  return Object.entries(STOCK).flatMap(([seller, items]) =>
    items.map((item) => draftListing(named(members, seller), item)),
  );
}
