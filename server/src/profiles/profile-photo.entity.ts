import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { MediaRow } from '../media/media.entity';
import { ProfileRow } from './profile.entity';

/** One picture of a place's gallery. */
@Entity('profile_photos')
@Check('profile_photos_count', 'position BETWEEN 0 AND 7')
export class ProfilePhotoRow {
  @PrimaryColumn('uuid')
  @ForeignKey(() => ProfileRow, { onDelete: 'CASCADE' })
  profile_id!: string;

  @PrimaryColumn('smallint')
  position!: number;

  @Index()
  @Column('uuid')
  @ForeignKey(() => MediaRow, { onDelete: 'CASCADE' })
  media_id!: string;
}
