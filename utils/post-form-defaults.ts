import {
  sellerKindOf,
  wallClockOf,
  type Concert,
  type Listing,
  type MediaType,
  type Post,
  type PostKind,
  type Profile,
  type ProfileCard,
} from '@tarima/contract';
import type { Attachment, PostFormValues, VenueValues } from './post-form';

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** `town_id`, `lat` and `lng` stay null: the server takes them from the linked profile. */
export function getVenueValues(venue: ProfileCard): VenueValues {
  return {
    venue_profile_id: venue.id,
    venue_name: venue.display_name,
    address: venue.address ?? '',
    city: venue.city,
    town_id: null,
    lat: null,
    lng: null,
    time_zone: venue.time_zone ?? getDeviceTimeZone(),
  };
}

/** A venue announces its own concerts. Any other profile starts from its city. */
function getDefaultVenue(profile: Profile): VenueValues {
  const venue = { ...getVenueValues(profile), town_id: profile.town_id };
  if (profile.type === 'venue') return venue;
  return { ...venue, venue_profile_id: null, venue_name: '', address: '' };
}

export function createEmptyValues(kind: PostKind, profile: Profile): PostFormValues {
  const { city, town_id, currency } = profile;
  const seller_kind = sellerKindOf(profile.type);
  return {
    kind,
    profile_id: profile.id,
    body: '',
    attachments: { image: [], video: [], audio: [] },
    links: [{ url: '', title: '' }],
    offer: { title: '', valid_until: null },
    concert: { ...getDefaultVenue(profile), date: null, time: null, ticket_url: '' },
    lesson: { subject: '', mode: 'in_person', price_per_hour: null, currency, city, town_id },
    listing: {
      title: '',
      deal: 'sale',
      category: 'instrument',
      condition: seller_kind === 'private' ? 'used' : 'new',
      price: null,
      rent_period: null,
      seller_kind,
      currency,
      city,
      town_id,
    },
  };
}

/** Replaces each group of keys with `next`, unless the member has changed it from `previous`. */
function replaceDefaults<Part extends object>(
  current: Part,
  previous: Part,
  next: Part,
  keyGroups: (keyof Part)[][],
): Part {
  const unchangedKeys = keyGroups
    .filter((keys) => keys.every((key) => current[key] === previous[key]))
    .flat();
  return { ...current, ...Object.fromEntries(unchangedKeys.map((key) => [key, next[key]])) };
}

/** Moves `values` to `nextProfile`, whose defaults replace those that the member left as they were. */
export function changePostingProfile(
  values: PostFormValues,
  previousProfile: Profile,
  nextProfile: Profile,
): PostFormValues {
  const previous = createEmptyValues(values.kind, previousProfile);
  const next = createEmptyValues(values.kind, nextProfile);
  return {
    ...values,
    profile_id: nextProfile.id,
    concert: replaceDefaults(values.concert, previous.concert, next.concert, [
      ['venue_profile_id', 'venue_name', 'address', 'city', 'town_id', 'time_zone'],
    ]),
    lesson: replaceDefaults(values.lesson, previous.lesson, next.lesson, [
      ['city', 'town_id'],
      ['currency', 'price_per_hour'],
    ]),
    listing: replaceDefaults(values.listing, previous.listing, next.listing, [
      ['city', 'town_id'],
      ['currency', 'price'],
      ['seller_kind'],
    ]),
  };
}

function getConcertValues(concert: Concert): PostFormValues['concert'] {
  const { starts_at, local_starts_at, poster_media_id, cancelled, ...venue } = concert;
  return {
    ...venue,
    ...wallClockOf(local_starts_at),
    time_zone: concert.time_zone ?? getDeviceTimeZone(),
    ticket_url: concert.ticket_url ?? '',
  };
}

function getListingValues({ state, ...listing }: Listing): PostFormValues['listing'] {
  return listing;
}

export function createEditValues(post: Post, profile: Profile): PostFormValues {
  const empty = createEmptyValues(post.kind, profile);
  const { body, media, links, offer, concert, lesson, listing } = post;
  const listOfType = (type: MediaType): Attachment[] =>
    media.filter((file) => file.type === type).map((file) => ({ ...file, source: 'post' }));
  return {
    ...empty,
    body,
    attachments: {
      image: listOfType('image'),
      video: listOfType('video'),
      audio: listOfType('audio'),
    },
    ...(links.length > 0 && {
      links: links.map(({ url, title }) => ({ url, title: title ?? '' })),
    }),
    ...(offer && { offer: { title: offer.title, valid_until: offer.valid_until } }),
    ...(concert && { concert: getConcertValues(concert) }),
    ...(lesson && { lesson }),
    ...(listing && { listing: getListingValues(listing) }),
  };
}

/** A copy keeps everything but the dates. */
export function createCopyValues(post: Post, profile: Profile): PostFormValues {
  const values = createEditValues(post, profile);
  return {
    ...values,
    offer: { ...values.offer, valid_until: null },
    concert: { ...values.concert, date: null },
  };
}

/** The next listing of a series keeps the terms of the last one, without the item itself. */
export function createNextListingValues(values: PostFormValues): PostFormValues {
  return {
    ...values,
    body: '',
    attachments: { image: [], video: [], audio: [] },
    listing: { ...values.listing, title: '', price: null },
  };
}
