import { Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import { CreatedAt } from '../database/columns';
import { ProfileRow } from '../profiles/profile.entity';

@Entity('saved_places')
export class SavedPlaceRow {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserRow, { onDelete: 'CASCADE' })
  user_id!: string;

  @Index()
  @PrimaryColumn('uuid')
  @ForeignKey(() => ProfileRow, { onDelete: 'CASCADE' })
  profile_id!: string;

  @CreatedAt()
  created_at!: Date;
}
