import type { Page, PageQuery, Post } from '@tarima/contract';
import { isVisibleSql, type Viewer } from '../access/posts';
import type { Reading } from '../posts/load-posts';
import { POSTED_AT } from '../posts/page-posts';
import { pageMerged } from './merge';

const FEED = {
  forEach: '(SELECT id FROM profiles WHERE user_id = $1) mine',
  streams: [
    'SELECT post_id AS id, published_at AS sort_key FROM feed_entries WHERE reader_id = mine.id',
    `SELECT id, ${POSTED_AT} AS sort_key FROM posts WHERE profile_id = mine.id`,
  ],
  isShown: isVisibleSql,
};

export function listFeed(reading: Reading, viewer: Viewer, paging: PageQuery): Promise<Page<Post>> {
  return pageMerged(reading, viewer, FEED, paging);
}
