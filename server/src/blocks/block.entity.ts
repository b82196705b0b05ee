import { Check, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import { CreatedAt } from '../database/columns';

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

  @CreatedAt()
  created_at!: Date;
}
