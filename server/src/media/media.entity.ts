import { MEDIA_TYPES, type MediaType } from '@tarima/contract';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import { CreatedAt, oneOf } from '../database/columns';

const PURPOSES = ['profile', 'post', 'message'] as const;
export type MediaPurpose = (typeof PURPOSES)[number];

/** A finished upload. Deleting the row, by any means, also removes its file from storage. */
@Entity('media')
@Check('media_type_known', oneOf('type', MEDIA_TYPES))
@Check('media_purpose_known', oneOf('purpose', PURPOSES))
@Check('media_uses_counted', 'uses >= 0')
@Index('media_unused_idx', ['created_at'], { where: 'uses = 0' })
export class MediaRow {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => UserRow, { onDelete: 'CASCADE' })
  user_id!: string;

  /** Names the file in storage. Copies share it. */
  @Index()
  @Column('uuid')
  file_id!: string;

  @Column('text')
  type!: MediaType;

  @Column('text')
  content_type!: string;

  @Column('integer')
  size_bytes!: number;

  /** Zero for an image. */
  @Column('integer', { default: 0 })
  duration_s!: number;

  /** Zero for audio, as is the height. */
  @Column('integer', { default: 0 })
  width!: number;

  @Column('integer', { default: 0 })
  height!: number;

  /** Empty for video and audio, as is the colour. */
  @Column('text', { default: '' })
  thumbhash!: string;

  @Column('text', { default: '' })
  color!: string;

  /** Null until something claims the upload. */
  @Column('text', { nullable: true })
  purpose!: MediaPurpose | null;

  /** Kept by the `count_media_uses` triggers. The row goes when this falls back to zero. */
  @Column('integer', { default: 0 })
  uses!: number;

  /** Served without a signature, unless it is withheld. */
  @Column('boolean', { default: false })
  published!: boolean;

  /** Set by a trigger for as long as the owner is suspended. */
  @Column('boolean', { default: false })
  withheld!: boolean;

  @CreatedAt()
  created_at!: Date;
}
