import { TICKET_STATUSES, type TicketStatus } from '@tarima/contract';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import { CreatedAt, Instant, oneOf } from '../database/columns';

@Entity('support_tickets')
@Index(['user_id', 'created_at', 'id'])
@Index(['status', 'created_at', 'id'])
@Check('support_tickets_status_known', oneOf('status', TICKET_STATUSES))
@Check('support_tickets_subject_length', 'char_length(subject) BETWEEN 1 AND 120')
@Check('support_tickets_message_length', 'char_length(message) BETWEEN 1 AND 4000')
export class TicketRow {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserRow, { onDelete: 'CASCADE' })
  user_id!: string;

  @Column('text')
  subject!: string;

  @Column('text')
  message!: string;

  @Column('text', { default: 'open' })
  status!: TicketStatus;

  @Column('text', { nullable: true })
  admin_reply!: string | null;

  @Instant({ nullable: true })
  answered_at!: Date | null;

  @CreatedAt()
  created_at!: Date;
}
