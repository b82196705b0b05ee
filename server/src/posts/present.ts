import {
  fromCents,
  type Concert,
  type Lesson,
  type Listing,
  type Offer,
  type Post,
} from '@tarima/contract';
import { presentMedia, type MediaColumns } from '../media/present';
import { presentSummary, type SummaryColumns } from '../profiles/summaries';
import type { Settings } from '../settings';
import type { PostRow } from './post.entity';

type ListingColumns = Omit<Listing, 'price'> & { price_cents: number };
type LessonColumns = Omit<Lesson, 'price_per_hour'> & { price_cents: number | null };

export interface PostColumns extends Omit<PostRow, 'user_id' | 'area'> {
  author: SummaryColumns;
  media: MediaColumns[];
  concert: Concert | null;
  lesson: LessonColumns | null;
  listing: ListingColumns | null;
  offer: Offer | null;
  liked: boolean;
  reposted: boolean;
}

function presentListing({ price_cents, ...listing }: ListingColumns): Listing {
  return { ...listing, price: fromCents(price_cents) };
}

function presentLesson({ price_cents, ...lesson }: LessonColumns): Lesson {
  return { ...lesson, price_per_hour: price_cents === null ? null : fromCents(price_cents) };
}

export function presentPost(settings: Settings, row: PostColumns, original?: PostColumns): Post {
  const { concert, lesson, listing } = row;
  return {
    ...row,
    author: presentSummary(settings, row.author),
    media: row.media.map((file, order) => ({ ...presentMedia(settings, file), order })),
    links: row.links.map((link, position) => ({ ...link, position })),
    concert: concert && { ...concert, starts_at: new Date(concert.starts_at).toISOString() },
    lesson: lesson && presentLesson(lesson),
    listing: listing && presentListing(listing),
    created_at: row.created_at.toISOString(),
    submitted_at: row.submitted_at.toISOString(),
    reviewed_at: row.reviewed_at?.toISOString() ?? null,
    published_at: row.published_at?.toISOString() ?? null,
    original: original ? presentPost(settings, original) : null,
  };
}
