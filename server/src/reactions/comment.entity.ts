import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { CreatedAt } from '../database/columns';
import { PostRow } from '../posts/post.entity';
import { ProfileRow } from '../profiles/profile.entity';

@Entity('comments')
@Index(['post_id', 'created_at', 'id'])
@Check('comments_body_length', 'char_length(body) BETWEEN 1 AND 500')
export class CommentRow {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => PostRow, { onDelete: 'CASCADE' })
  post_id!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => ProfileRow, { onDelete: 'CASCADE' })
  profile_id!: string;

  /** Repeats the profile's owner. */
  @Column('uuid')
  user_id!: string;

  @Column('text')
  body!: string;

  @CreatedAt()
  created_at!: Date;
}
