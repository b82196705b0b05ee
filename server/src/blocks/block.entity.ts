import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import { CreatedAt } from '../database/columns';
import { ProfileRow } from '../profiles/profile.entity';

/** Each user holds their own block, so two who block each other make two rows. */
@Entity('blocks')
@Index(['blocked_id', 'blocker_id'])
@Index(['blocker_id', 'created_at', 'blocked_id'])
@Check('blocks_two_people', 'blocker_id <> blocked_id')
export class BlockRow {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserRow, { onDelete: 'CASCADE' })
  blocker_id!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => UserRow, { onDelete: 'CASCADE' })
  blocked_id!: string;

  /** The profile by which the blocker knows the other. */
  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => ProfileRow, { onDelete: 'SET NULL' })
  profile_id!: string | null;

  @CreatedAt()
  created_at!: Date;
}
