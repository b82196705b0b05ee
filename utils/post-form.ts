import {
  POST_MEDIA,
  type Lesson,
  type Listing,
  type Media,
  type MediaType,
  type PostInput,
  type PostKind,
} from '@tarima/contract';

/** A picked file. Dimensions and duration are 0 where the picker does not report them. */
export interface DeviceAttachment {
  readonly source: 'device';
  readonly id: string;
  readonly type: MediaType;
  /** Its key in `services/draft-files`. */
  readonly fileKey: string;
  readonly fileName: string | null;
  readonly mimeType: string;
  readonly size_bytes: number;
  readonly duration_s: number;
  readonly width: number;
  readonly height: number;
  /** A frame of a video, if the device could decode one. */
  readonly frame?: DeviceAttachment;
}

/** A file of the post that is being edited or copied. */
type PostAttachment = Media & { readonly source: 'post' };

export type Attachment = DeviceAttachment | PostAttachment;

interface CityValues {
  city: string;
  town_id: number | null;
}

export interface VenueValues extends CityValues {
  venue_profile_id: string | null;
  venue_name: string;
  address: string;
  lat: number | null;
  lng: number | null;
  time_zone: string;
}

/** Holds the fields of every kind, so that changing `kind` loses no input. */
export interface PostFormValues {
  kind: PostKind;
  profile_id: string;
  body: string;
  attachments: Record<MediaType, Attachment[]>;
  links: { url: string; title: string }[];
  offer: { title: string; valid_until: string | null };
  concert: VenueValues & { date: string | null; time: string | null; ticket_url: string };
  lesson: Lesson;
  listing: Omit<Listing, 'state' | 'price'> & { price: string | null };
}

function listChosenAttachments({ kind, attachments }: PostFormValues): Attachment[] {
  return POST_MEDIA[kind].types.flatMap((type) => attachments[type]);
}

/** How many more files the member can add to the post. */
export function countRemainingFiles(values: PostFormValues): number {
  return POST_MEDIA[values.kind].max - listChosenAttachments(values).length;
}

export function getVideoFrame(attachment: Attachment | undefined): Attachment | undefined {
  return attachment?.source === 'device' ? attachment.frame : undefined;
}

/**
 * The attachments that `kind` accepts, in the order of the post's `media_ids`. A video post without
 * a chosen cover takes the frame of its first video.
 */
export function listAttachments(values: PostFormValues): Attachment[] {
  const { image: covers, video: videos } = values.attachments;
  const chosen = listChosenAttachments(values);
  const frame = getVideoFrame(videos[0]);
  const needsCover = values.kind === 'video' && covers.length === 0;
  return needsCover && frame && countRemainingFiles(values) > 0 ? [...chosen, frame] : chosen;
}

/** Drops only trailing blank rows, so that the index in a problem's path still matches its row. */
export function listLinks({
  kind,
  links,
}: PostFormValues): { url: string; title: string | null }[] {
  if (kind !== 'link' && kind !== 'playlist') return [];
  const filledCount = links.map(({ url, title }) => Boolean(url || title)).lastIndexOf(true) + 1;
  const rowCount = kind === 'link' ? 1 : Math.max(1, filledCount);
  return links.slice(0, rowCount).map(({ url, title }) => ({ url, title: title.trim() || null }));
}

/** The request body for `values`, not yet validated. */
export function buildPostInput(values: PostFormValues, mediaIds: string[]): PostInput {
  const { kind } = values;
  const common = { body: values.body, media_ids: mediaIds, links: listLinks(values) };
  switch (kind) {
    case 'offer':
      return { ...common, kind, offer: values.offer };
    case 'lesson':
      return { ...common, kind, lesson: values.lesson };
    case 'concert': {
      const { date, time, ticket_url, ...venue } = values.concert;
      const starts_at = date && time ? `${date}T${time}` : '';
      const concert = { ...venue, starts_at, ticket_url: ticket_url.trim() || null };
      return { ...common, kind, concert };
    }
    case 'marketplace': {
      const { listing } = values;
      const rent_period = listing.deal === 'rent' ? listing.rent_period : null;
      return { ...common, kind, listing: { ...listing, price: listing.price ?? '', rent_period } };
    }
    default:
      return { ...common, kind };
  }
}

/** The text that identifies a draft in a list. Empty if it has none. */
export function getDraftTitle(values: PostFormValues): string {
  const [firstLink] = listLinks(values);
  const titles: Partial<Record<PostKind, string>> = {
    offer: values.offer.title,
    concert: values.concert.venue_name,
    marketplace: values.listing.title,
  };
  return (titles[values.kind] || values.body || firstLink?.title || firstLink?.url || '').trim();
}

/** Whether the member has entered anything beyond the defaults and the choices among chips. */
export function hasContent(values: PostFormValues): boolean {
  const { body, attachments, links, offer, concert, lesson, listing } = values;
  return [
    body,
    ...Object.values(attachments).flat(),
    ...links.flatMap(({ url, title }) => [url, title]),
    offer.title,
    concert.date,
    concert.ticket_url,
    ...(concert.venue_profile_id ? [] : [concert.venue_name, concert.address]),
    lesson.subject,
    lesson.price_per_hour,
    listing.title,
    listing.price,
  ].some(Boolean);
}
