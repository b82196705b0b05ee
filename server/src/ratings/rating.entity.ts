import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import { CreatedAt } from '../database/columns';
import { ProfileRow } from '../profiles/profile.entity';

/** A trigger keeps the rated profile's average and counts. */
@Entity('ratings')
@Check('ratings_stars_range', 'stars BETWEEN 1 AND 5')
@Check('ratings_text_length', 'char_length(text) BETWEEN 1 AND 500')
@Index(['rater_user_id', 'rated_profile_id'], { unique: true })
@Index(['rated_profile_id', 'created_at', 'id'])
export class RatingRow {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserRow, { onDelete: 'CASCADE' })
  rater_user_id!: string;

  /** The profile that signs it. The rating passes to another of the user's when this one is removed. */
  @Index()
  @Column('uuid')
  @ForeignKey(() => ProfileRow, { onDelete: 'CASCADE' })
  rater_profile_id!: string;

  @Column('uuid')
  @ForeignKey(() => ProfileRow, { onDelete: 'CASCADE' })
  rated_profile_id!: string;

  @Column('smallint')
  stars!: number;

  @Column('text', { nullable: true })
  text!: string | null;

  @CreatedAt()
  created_at!: Date;

  @CreatedAt()
  updated_at!: Date;
}
