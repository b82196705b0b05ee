import { Foundation1799000000000 } from './1799000000000-foundation';
import { Accounts1799000000100 } from './1799000000100-accounts';
import { Media1799000000200 } from './1799000000200-media';
import { Towns1799000000300 } from './1799000000300-towns';
import { Search1799000000350 } from './1799000000350-search';
import { Profiles1799000000400 } from './1799000000400-profiles';
import { Blocks1799000000450 } from './1799000000450-blocks';
import { Discover1799000000500 } from './1799000000500-discover';
import { Posts1799000000600 } from './1799000000600-posts';
import { Feed1799000000610 } from './1799000000610-feed';
import { Reactions1799000000620 } from './1799000000620-reactions';
import { Trade1799000000630 } from './1799000000630-trade';
import { AdminActions1799000000640 } from './1799000000640-admin-actions';
import { Chat1799000000700 } from './1799000000700-chat';
import { Moderation1799000000800 } from './1799000000800-moderation';
import { Notifications1799000000900 } from './1799000000900-notifications';
import { NearestIndexes1799000001000 } from './1799000001000-nearest-indexes';

// TypeORM runs these in the order of the timestamps in their names.
export const migrations = [
  Foundation1799000000000,
  Accounts1799000000100,
  Media1799000000200,
  Towns1799000000300,
  Search1799000000350,
  Profiles1799000000400,
  Blocks1799000000450,
  Discover1799000000500,
  Posts1799000000600,
  Feed1799000000610,
  Reactions1799000000620,
  Trade1799000000630,
  AdminActions1799000000640,
  Chat1799000000700,
  Moderation1799000000800,
  Notifications1799000000900,
  NearestIndexes1799000001000,
];
