import { ADMIN_DECISIONS, ADMIN_TARGETS, type AdminAction } from '@tarima/contract';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import { CreatedAt, oneOf } from '../database/columns';

/** Who decided what. It holds nothing of its target but the id, and so may outlive it. */
@Entity('admin_actions')
@Index(['created_at', 'id'])
@Check('admin_actions_decision_known', oneOf('decision', ADMIN_DECISIONS))
@Check('admin_actions_target_known', oneOf('target_type', ADMIN_TARGETS))
export class AdminActionRow {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => UserRow, { onDelete: 'CASCADE' })
  admin_id!: string;

  @Column('text')
  decision!: AdminAction['decision'];

  @Column('text')
  target_type!: AdminAction['target_type'];

  @Index()
  @Column('uuid')
  target_id!: string;

  /** The user whose post, ticket or account it was. */
  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserRow, { onDelete: 'SET NULL' })
  member_id!: string | null;

  @Column('integer', { nullable: true })
  revision!: number | null;

  @Column('text', { nullable: true })
  reason!: string | null;

  @CreatedAt()
  created_at!: Date;
}
