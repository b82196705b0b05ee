import { SOCIAL_PROVIDERS, type SocialProvider } from '@tarima/contract';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { CreatedAt, oneOf } from '../database/columns';
import { UserRow } from './user.entity';

/** An account at a provider that signs in to one of ours. */
@Entity('identities')
@Index(['user_id', 'provider'], { unique: true })
@Check('identities_provider_known', oneOf('provider', SOCIAL_PROVIDERS))
export class IdentityRow {
  @PrimaryColumn('text')
  provider!: SocialProvider;

  /** The provider's id for the person. */
  @PrimaryColumn('text')
  subject!: string;

  /** Instagram has a second id, and its callbacks may name either. */
  @Index()
  @Column('text', { nullable: true })
  alias!: string | null;

  @Column('uuid')
  @ForeignKey(() => UserRow, { onDelete: 'CASCADE' })
  user_id!: string;

  @CreatedAt()
  created_at!: Date;
}
