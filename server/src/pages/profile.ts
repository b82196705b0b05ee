import { isPlace, type Picture, type ProfileSummary } from '@tarima/contract';
import type { Context } from '../context';
import { pictureJson, presentPicture, type PictureColumns } from '../media/present';
import { ProfileRow } from '../profiles/profile.entity';
import { presentSummary, summaryJson, type SummaryColumns } from '../profiles/summaries';
import { waysIn, type Page, type Visit } from './layout';
import { avatarOf, chipsOf, imageOf, joinFacts, typeAndTown } from './parts';
import { template } from './template';

interface PlaceFacts {
  readonly bio: string;
  readonly address: string | null;
  readonly cover: Picture | null;
}

interface SharedProfile {
  readonly summary: ProfileSummary;
  /** Any other profile may be a person at home, and tells the open web no more than who it is. */
  readonly place: PlaceFacts | null;
}

type Columns = Omit<PlaceFacts, 'cover'> & {
  summary: SummaryColumns;
  cover: PictureColumns | null;
};

export async function findSharedProfile(
  { db, settings }: Context,
  id: string,
): Promise<SharedProfile | undefined> {
  const row = await db
    .createQueryBuilder(ProfileRow, 'profile')
    .select(['bio', 'address'])
    .addSelect(summaryJson('profile'), 'summary')
    .addSelect(pictureJson('profile.cover_id'), 'cover')
    .where({ id, hidden: false })
    .getRawOne<Columns>();
  if (!row) return undefined;

  const { summary, bio, address } = row;
  const cover = row.cover && presentPicture(settings, row.cover);
  return {
    summary: presentSummary(settings, summary),
    place: isPlace(summary.type) ? { bio, address, cover } : null,
  };
}

interface ProfileView {
  readonly name: string;
  readonly line: string;
  readonly avatar: string;
  readonly cover: string;
  readonly facts: string;
  readonly bio: string;
  readonly waysIn: string;
}

const profile = template<ProfileView>(`
<% if (it.cover) { %><div class="cover"><%~ it.cover %></div><% } %>
<div class="person large">
  <%~ it.avatar %>
  <div><p class="muted"><%= it.line %></p><h1><%= it.name %></h1></div>
</div>
<%~ it.facts %>
<% if (it.bio) { %><p class="card typed"><%= it.bio %></p><% } %>
<%~ it.waysIn %>`);

function ratingOf(
  { language, texts }: Visit,
  { rating_avg, rating_count }: ProfileSummary,
): string {
  const average = rating_avg.toLocaleString(language, { minimumFractionDigits: 1 });
  return rating_count > 0 ? joinFacts([`★ ${average}`, texts.ratings(rating_count)]) : '';
}

export function profilePage(visit: Visit, { summary, place }: SharedProfile): Page {
  const line = typeAndTown(summary, visit.language);
  return {
    title: summary.display_name,
    description: joinFacts([line, place?.bio]),
    picture: place?.cover ?? summary.avatar,
    indexed: place !== null,
    content: profile({
      name: summary.display_name,
      line,
      avatar: avatarOf(summary),
      cover: place?.cover ? imageOf(place.cover) : '',
      facts: place ? chipsOf([ratingOf(visit, summary), place.address ?? '']) : '',
      bio: place?.bio ?? '',
      waysIn: waysIn(visit, `profile/${summary.id}`),
    }),
  };
}
