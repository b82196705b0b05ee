import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { MediaRow } from '../media/media.entity';
import { PostPart } from './post-part.entity';

@Entity('post_media')
@Check('post_media_count', 'position BETWEEN 0 AND 9')
export class PostMediaRow extends PostPart {
  @PrimaryColumn('smallint')
  position!: number;

  @Index({ unique: true })
  @Column('uuid')
  @ForeignKey(() => MediaRow, { onDelete: 'CASCADE' })
  media_id!: string;
}
