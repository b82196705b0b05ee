import { positionOf, type PostContent } from '@tarima/contract';
import { saveConcert } from '../concerts/save-concert';
import { areaOf } from '../feed/areas';
import { saveLesson } from '../lessons/save-lesson';
import { saveListing } from '../marketplace/save-listing';
import type { TownRow } from '../towns/town.entity';
import { attachMedia } from './post-media';
import { PostRow } from './post.entity';
import { saveOffer } from './save-offer';
import type { Writing } from './writing';

/** Saves what is particular to the post's kind, and gives the town that it names, if any. */
async function saveDetails(writing: Writing, content: PostContent): Promise<TownRow | null> {
  if (content.kind === 'concert') return saveConcert(writing, content.concert);
  if (content.kind === 'lesson') return saveLesson(writing, content.lesson);
  if (content.kind === 'marketplace') return saveListing(writing, content.listing, content.body);
  if (content.kind === 'offer') await saveOffer(writing, content.offer);
  return null;
}

export async function saveContent(writing: Writing, content: PostContent): Promise<void> {
  const { tx, post, home } = writing;
  await attachMedia(writing, content);
  const town = await saveDetails(writing, content);
  const position = positionOf(town ?? home);
  await tx.update(PostRow, post.id, {
    body: content.body,
    links: content.links.map(({ url, title }) => ({ url, title: title || null })),
    area: position && areaOf(position),
  });
}
