import { Check, Column, Entity, ForeignKey, Index } from 'typeorm';
import { Instant } from '../database/columns';
import { LocatedPart } from '../posts/post-part.entity';
import { ProfileRow } from '../profiles/profile.entity';

/** Its poster is its post's one picture. */
@Entity('concerts')
@Index(['local_starts_at', 'post_id'])
@Index(['city_key', 'local_starts_at', 'post_id'])
@Index(['profile_id', 'local_starts_at'])
@Index(['venue_profile_id', 'local_starts_at'])
@Check('concerts_venue_length', 'char_length(venue_name) BETWEEN 1 AND 100')
@Check('concerts_address_length', 'char_length(address) BETWEEN 1 AND 200')
@Check('concerts_position_whole', '(lat IS NULL) = (lng IS NULL)')
export class ConcertRow extends LocatedPart {
  /** Repeats the post's, so that an index gives a profile's dates. */
  @Column('uuid')
  profile_id!: string;

  @Instant()
  starts_at!: Date;

  /** The venue's clock, as `2027-04-03T21:00`. Lists follow it, which keeps each day together. */
  @Column({ type: 'text', collation: 'C' })
  local_starts_at!: string;

  @Column('text', { nullable: true })
  time_zone!: string | null;

  @Column('text')
  venue_name!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => ProfileRow, { onDelete: 'SET NULL' })
  venue_profile_id!: string | null;

  @Column('text')
  address!: string;

  @Column('double precision', { nullable: true })
  lat!: number | null;

  @Column('double precision', { nullable: true })
  lng!: number | null;

  @Column('text', { nullable: true })
  ticket_url!: string | null;

  @Column('boolean', { default: false })
  cancelled!: boolean;
}
