import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import { CreatedAt } from '../database/columns';

/** Kept for the life of the account, because a draft may be sent again weeks later. */
@Entity('idempotency_keys')
export class IdempotencyKeyRow {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserRow, { onDelete: 'CASCADE' })
  user_id!: string;

  @PrimaryColumn('bytea')
  key_hash!: Buffer;

  @Column('uuid')
  record_id!: string;

  @CreatedAt()
  created_at!: Date;
}
