import { PROFILE_TYPES, type ProfileDetails, type ProfileType } from '@tarima/contract';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import { CreatedAt, oneOf } from '../database/columns';
import { MediaRow } from '../media/media.entity';
import { TownRow } from '../towns/town.entity';

@Entity('profiles')
@Index(['user_id', 'type'], { unique: true })
@Check('profiles_type_known', oneOf('type', PROFILE_TYPES))
@Check('profiles_name_length', 'char_length(display_name) BETWEEN 2 AND 60')
@Check('profiles_bio_length', 'char_length(bio) <= 1000')
@Check('profiles_tag_count', 'cardinality(tags) <= 20')
@Check('profiles_position_whole', '(lat IS NULL) = (lng IS NULL)')
@Check('profiles_position_on_earth', 'abs(lat) <= 90 AND abs(lng) <= 180')
export class ProfileRow {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserRow, { onDelete: 'CASCADE' })
  user_id!: string;

  @Column('text')
  type!: ProfileType;

  @Column('text')
  display_name!: string;

  @Column('text', { default: '' })
  bio!: string;

  @Index({ where: 'avatar_id IS NOT NULL' })
  @Column('uuid', { nullable: true })
  @ForeignKey(() => MediaRow, { onDelete: 'SET NULL' })
  avatar_id!: string | null;

  @Index({ where: 'cover_id IS NOT NULL' })
  @Column('uuid', { nullable: true })
  @ForeignKey(() => MediaRow, { onDelete: 'SET NULL' })
  cover_id!: string | null;

  @Column('text', { default: '' })
  city!: string;

  /** Equal for every spelling of its city. */
  @Column('text', { default: '' })
  city_key!: string;

  /** Null for a city that is not listed. */
  @Index()
  @Column('integer', { nullable: true })
  @ForeignKey(() => TownRow)
  town_id!: number | null;

  /** The clock that its opening hours follow. */
  @Column('text', { nullable: true })
  time_zone!: string | null;

  @Column('text', { nullable: true })
  address!: string | null;

  /** Whether others see the address. Always true for a place. */
  @Column('boolean', { default: false })
  show_address!: boolean;

  @Column('double precision', { nullable: true })
  lat!: number | null;

  @Column('double precision', { nullable: true })
  lng!: number | null;

  /** The position is its town's centre, for want of a pin. */
  @Column('boolean', { default: false })
  approximate!: boolean;

  @Column('text', { array: true, default: '{}' })
  tags!: string[];

  @Column('boolean', { default: true })
  contact_in_app!: boolean;

  @Column('text', { default: 'EUR' })
  currency!: string;

  /** The answers to its type's entries in the field table. */
  @Column('jsonb', { default: {} })
  details!: ProfileDetails;

  @CreatedAt()
  created_at!: Date;

  // Triggers on users, ratings and follows keep the rest.

  /** True while its owner is suspended. */
  @Column('boolean', { default: false })
  hidden!: boolean;

  @Column('double precision', { default: 0 })
  rating_avg!: number;

  @Column('integer', { default: 0 })
  rating_count!: number;

  /** How many gave one star, two stars, and so on. */
  @Column('integer', { array: true, default: '{0,0,0,0,0}' })
  star_counts!: number[];

  @Column('integer', { default: 0 })
  follower_count!: number;

  @Column('integer', { default: 0 })
  following_count!: number;
}
