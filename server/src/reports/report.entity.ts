import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import { CreatedAt } from '../database/columns';
import { ReportCaseRow } from './report-case.entity';

@Entity('reports')
@Index(['case_id', 'reporter_id'], { unique: true })
@Check('reports_reason_length', 'char_length(reason) BETWEEN 1 AND 500')
export class ReportRow {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => ReportCaseRow, { onDelete: 'CASCADE' })
  case_id!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => UserRow, { onDelete: 'CASCADE' })
  reporter_id!: string;

  @Column('text')
  reason!: string;

  @CreatedAt()
  created_at!: Date;
}
