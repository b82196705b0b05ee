import { Column, Entity, PrimaryColumn } from 'typeorm';
import { Instant } from '../database/columns';

/** A social sign-in that is under way: what its next step needs, filed under a one-time secret. */
@Entity('social_steps')
export class SocialStepRow {
  @PrimaryColumn('bytea')
  secret_hash!: Buffer;

  @Column('jsonb')
  facts!: object;

  @Instant()
  expires_at!: Date;
}
