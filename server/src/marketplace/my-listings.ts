import type { Listing, Page, PageQuery, Post } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { ownPost, type Viewer } from '../access/posts';
import type { Context } from '../context';
import { transaction } from '../database/transaction';
import { newestFirst, pagePosts, POSTED_AT } from '../posts/page-posts';
import { PostRow } from '../posts/post.entity';
import { Refusal } from '../refusal';
import { ListingRow } from './listing.entity';

export function listMyListings(
  context: Context,
  seller: Viewer,
  { state, ...paging }: PageQuery & { readonly state?: Listing['state'] },
): Promise<Page<Post>> {
  const candidates = context.db
    .createQueryBuilder(PostRow, 'post')
    .where(`kind = 'marketplace' AND user_id = :sellerId`, { sellerId: seller.user_id });
  if (state) {
    candidates.andWhere('(SELECT state = :state FROM listings WHERE post_id = post.id)', { state });
  }
  return pagePosts(
    context,
    seller,
    { candidates, idColumn: 'id', order: newestFirst(POSTED_AT), withUnapproved: true },
    paging,
  );
}

export function setListingState(
  db: EntityManager,
  seller: Viewer,
  post_id: string,
  state: Listing['state'],
): Promise<void> {
  return transaction(db, async (tx) => {
    const { kind } = await ownPost(tx, seller, post_id);
    if (kind !== 'marketplace') throw new Refusal('not_found');
    await tx.update(ListingRow, { post_id }, { state });
  });
}
