import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { CreatedAt } from '../database/columns';
import { UserRow } from './user.entity';

/** One signed-in device. */
@Entity('sessions')
export class SessionRow {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => UserRow, { onDelete: 'CASCADE' })
  user_id!: string;

  @Index({ unique: true })
  @Column('bytea')
  token_hash!: Buffer;

  @CreatedAt()
  created_at!: Date;
}
