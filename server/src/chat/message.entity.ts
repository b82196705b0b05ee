import type { Topic } from '@tarima/contract';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import { CreatedAt, Instant } from '../database/columns';
import { MediaRow } from '../media/media.entity';
import { ConversationRow } from './conversation.entity';

@Entity('messages')
@Index(['conversation_id', 'seq'], { unique: true })
@Index('messages_sent_once', ['sender_id', 'conversation_id', 'client_id'], { unique: true })
@Check('messages_body_length', 'char_length(body) BETWEEN 1 AND 2000')
@Check('messages_about_known', `about_type IN ('profile', 'post')`)
export class MessageRow {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => ConversationRow, { onDelete: 'CASCADE' })
  conversation_id!: string;

  /** Counts from 1 within the conversation, with no gap. */
  @Column('integer')
  seq!: number;

  @Column('uuid')
  @ForeignKey(() => UserRow)
  sender_id!: string;

  @Column('text', { nullable: true })
  client_id!: string | null;

  @Column('text', { nullable: true })
  body!: string | null;

  @Index({ where: 'image_id IS NOT NULL' })
  @Column('uuid', { nullable: true })
  @ForeignKey(() => MediaRow, { onDelete: 'SET NULL' })
  image_id!: string | null;

  @Column('text', { nullable: true })
  about_type!: Topic['type'] | null;

  /** No foreign key: the card outlives its profile or post, and then shows as unavailable. */
  @Column('uuid', { nullable: true })
  about_id!: string | null;

  @CreatedAt()
  created_at!: Date;

  @Instant({ nullable: true })
  read_at!: Date | null;
}
