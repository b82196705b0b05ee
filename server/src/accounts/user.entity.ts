import type { Language, User } from '@tarima/contract';
import { Check, Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { CreatedAt, Instant } from '../database/columns';

@Entity('users')
@Index(['created_at', 'id'])
@Index('users_suspended', ['created_at', 'id'], { where: `status = 'suspended'` })
@Index('users_email_start', { synchronize: false })
@Check('users_role_known', `role IN ('member', 'admin')`)
@Check('users_status_known', `status IN ('active', 'suspended', 'deleted')`)
export class UserRow {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index({ unique: true })
  @Column('text', { nullable: true })
  email!: string | null;

  @Instant({ nullable: true })
  email_confirmed_at!: Date | null;

  /** Takes the place of `email` once it is confirmed. */
  @Column('text', { nullable: true })
  pending_email!: string | null;

  @Column('text', { nullable: true })
  password_hash!: string | null;

  @Column('text', { default: 'member' })
  role!: User['role'];

  @Column('text', { default: 'active' })
  status!: User['status'];

  @Column('text', { default: 'en' })
  language!: Language;

  @Instant({ default: () => 'now()' })
  terms_accepted_at!: Date;

  @CreatedAt()
  created_at!: Date;
}
