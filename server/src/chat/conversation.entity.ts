import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { CreatedAt } from '../database/columns';

/** Writers lock this row first, which gives a conversation's messages and readings one order. */
@Entity('conversations')
export class ConversationRow {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** The `seq` of its latest message, or 0. */
  @Column('integer', { default: 0 })
  last_seq!: number;

  @CreatedAt()
  created_at!: Date;
}
