import { Check, Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { Instant, oneOf } from '../database/columns';
import { UserRow } from './user.entity';

const PURPOSES = ['confirm', 'reset', 'link'] as const;
export type CodePurpose = (typeof PURPOSES)[number];

/** The latest code that an account was sent for one purpose. */
@Entity('mailed_codes')
@Check('mailed_codes_purpose_known', oneOf('purpose', PURPOSES))
export class MailedCodeRow {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserRow, { onDelete: 'CASCADE' })
  user_id!: string;

  @PrimaryColumn('text')
  purpose!: CodePurpose;

  @Column('bytea')
  code_hash!: Buffer;

  @Column('smallint')
  tries_left!: number;

  @Instant()
  expires_at!: Date;
}
