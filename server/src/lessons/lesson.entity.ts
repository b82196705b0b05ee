import { LESSON_MODES, type Lesson } from '@tarima/contract';
import { Check, Column, Entity, Index } from 'typeorm';
import { Instant, oneOf } from '../database/columns';
import { LocatedPart } from '../posts/post-part.entity';

@Entity('lessons')
@Index('lessons_newest', { synchronize: false })
@Index('lessons_by_topic', { synchronize: false })
@Index('lessons_by_city', { synchronize: false })
@Check('lessons_subject_length', 'char_length(subject) BETWEEN 1 AND 60')
@Check('lessons_mode_known', oneOf('mode', LESSON_MODES))
@Check('lessons_price_range', 'price_cents BETWEEN 0 AND 100000000')
export class LessonRow extends LocatedPart {
  /** A trigger copies the post's. */
  @Instant({ nullable: true })
  published_at!: Date | null;

  /** An id of `SUBJECTS`, or the teacher's own words. */
  @Column('text')
  subject!: string;

  /** What it is filed under: `guitar` for flamenco guitar, or the teacher's words folded. */
  @Column('text')
  topic!: string;

  @Column('text')
  mode!: Lesson['mode'];

  /** For an hour. */
  @Column('integer', { nullable: true })
  price_cents!: number | null;

  @Column('text')
  currency!: string;
}
