import {
  formatMoney,
  isConcertPast,
  nameIn,
  SUBJECTS,
  wallClockOf,
  type Concert,
  type Language,
  type Lesson,
  type Listing,
  type Offer,
  type Post,
} from '@tarima/contract';
import { formatDay, joinFacts } from './parts';
import { POST_TEXTS } from './post-texts';

/** What an advert says at a glance, on its page and in the preview of its link. Any part may be empty. */
export interface Headline {
  readonly title: string;
  /** The price, or the date. */
  readonly highlight: string;
  readonly facts: readonly string[];
  /** Why it is no longer on offer. */
  readonly warning: string;
}

function ofConcert(concert: Concert, language: Language): Headline {
  const texts = POST_TEXTS[language];
  const { date, time } = wallClockOf(concert.local_starts_at);
  const ifPast = isConcertPast(concert) ? texts.past : '';
  return {
    title: concert.venue_name,
    highlight: joinFacts([formatDay(date, language), time]),
    facts: [concert.address, concert.city],
    warning: concert.cancelled ? texts.cancelled : ifPast,
  };
}

function ofListing(listing: Listing, language: Language): Headline {
  const texts = POST_TEXTS[language];
  const price = formatMoney(listing.price, listing.currency, language);
  return {
    title: listing.title,
    highlight: listing.rent_period ? `${price} ${texts.per[listing.rent_period]}` : price,
    facts: [texts.deal[listing.deal], texts.condition[listing.condition], listing.city],
    warning: texts.state[listing.state],
  };
}

function ofLesson(lesson: Lesson, language: Language): Headline {
  const texts = POST_TEXTS[language];
  const price =
    lesson.price_per_hour && formatMoney(lesson.price_per_hour, lesson.currency, language);
  return {
    title: texts.lessons(nameIn(SUBJECTS, lesson.subject, language)),
    highlight: price ? `${price} ${texts.per.hour}` : '',
    facts: [texts.mode[lesson.mode], lesson.city],
    warning: '',
  };
}

function ofOffer({ title, valid_until, expired }: Offer, language: Language): Headline {
  const texts = POST_TEXTS[language];
  return {
    title,
    highlight: valid_until ? texts.until(formatDay(valid_until, language)) : '',
    facts: [],
    warning: expired ? texts.expired : '',
  };
}

export function headlineOf(
  { concert, listing, lesson, offer }: Post,
  language: Language,
): Headline | null {
  if (concert) return ofConcert(concert, language);
  if (listing) return ofListing(listing, language);
  if (lesson) return ofLesson(lesson, language);
  return offer && ofOffer(offer, language);
}
