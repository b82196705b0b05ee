import type { EntityManager } from 'typeorm';
import type { Home } from '../profiles/home';
import type { PostRow } from './post.entity';

/** A post whose content is being saved, for the first time or in an edit. */
export interface Writing {
  readonly tx: EntityManager;
  readonly post: Pick<PostRow, 'id' | 'profile_id' | 'user_id'>;
  /** Its author's. */
  readonly home: Home;
}
