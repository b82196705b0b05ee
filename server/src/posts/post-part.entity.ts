import { Column, ForeignKey, PrimaryColumn } from 'typeorm';
import { PostRow } from './post.entity';

/** A row that is keyed by its post, and goes with it. */
export abstract class PostPart {
  @PrimaryColumn('uuid')
  @ForeignKey(() => PostRow, { onDelete: 'CASCADE' })
  post_id!: string;
}

/** The details of a kind of post that is listed by city. */
export abstract class LocatedPart extends PostPart {
  @Column('text')
  city!: string;

  /** Null for a city that is not listed. */
  @Column('integer', { nullable: true })
  town_id!: number | null;

  @Column('text')
  city_key!: string;
}
