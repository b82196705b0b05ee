import { isSharedSql } from '../access/posts';
import { defineCorpus } from '../search/corpus';

/** The rows that the Marketplace's ordered indexes hold. */
export const ON_SALE = `published_at IS NOT NULL AND state <> 'sold'`;

export const listingCorpus = defineCorpus({
  table: 'listings',
  visible: `${ON_SALE} AND (
    SELECT ${isSharedSql('post', 'NULL')} FROM posts post WHERE post.id = listings.post_id)`,
});
