import type { Topic } from '@tarima/contract';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import { Instant } from '../database/columns';
import { ProfileRow } from '../profiles/profile.entity';
import { ConversationRow } from './conversation.entity';

/** A conversation as one of its two users has it. */
@Entity('conversation_sides')
@Index(['user_id', 'peer_id'], { unique: true })
@Index(['user_id', 'active_at', 'conversation_id'])
@Index('conversation_sides_unread', ['user_id'], { where: 'unread_count > 0' })
@Check('conversation_sides_two_people', 'user_id <> peer_id')
@Check('conversation_sides_unread_counted', 'unread_count >= 0')
export class SideRow {
  @PrimaryColumn('uuid')
  @ForeignKey(() => ConversationRow, { onDelete: 'CASCADE' })
  conversation_id!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => UserRow, { onDelete: 'CASCADE' })
  user_id!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => UserRow, { onDelete: 'CASCADE' })
  peer_id!: string;

  /** Whom the user writes as. The peer's side learns it with the user's next message. */
  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => ProfileRow, { onDelete: 'SET NULL' })
  profile_id!: string | null;

  /** Whom the user writes to. */
  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => ProfileRow, { onDelete: 'SET NULL' })
  peer_profile_id!: string | null;

  /** With `about_id`, the card that the user's next message will carry. */
  @Column('text', { nullable: true })
  about_type!: Topic['type'] | null;

  @Column('uuid', { nullable: true })
  about_id!: string | null;

  /** The user has read everything up to this `seq`. */
  @Column('integer', { default: 0 })
  read_seq!: number;

  @Column('integer', { default: 0 })
  unread_count!: number;

  /** When the oldest unread message came, until an e-mail has announced it. */
  @Index({ where: 'unannounced_since IS NOT NULL' })
  @Instant({ nullable: true })
  unannounced_since!: Date | null;

  /** Its place in the user's list. Null, and unlisted, while the peer has only opened it. */
  @Instant({ nullable: true })
  active_at!: Date | null;
}
