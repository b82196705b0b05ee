import { Check, Column, Entity } from 'typeorm';
import { Instant } from '../database/columns';
import { PostPart } from './post-part.entity';

@Entity('offers')
@Check('offers_title_length', 'char_length(title) BETWEEN 1 AND 80')
export class OfferRow extends PostPart {
  @Column('text')
  title!: string;

  @Column('date', { nullable: true })
  valid_until!: string | null;

  /** The end of that day where its author is. */
  @Instant({ nullable: true })
  expires_at!: Date | null;
}
