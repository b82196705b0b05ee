import {
  DEALS,
  LISTING_CATEGORIES,
  LISTING_CONDITIONS,
  LISTING_STATES,
  RENT_PERIODS,
  SELLER_KINDS,
  type Listing,
} from '@tarima/contract';
import { Check, Column, Entity, Index } from 'typeorm';
import { Instant, oneOf } from '../database/columns';
import { LocatedPart } from '../posts/post-part.entity';

@Entity('listings')
@Index('listings_newest', { synchronize: false })
@Index('listings_by_city', { synchronize: false })
@Index('listings_by_price', { synchronize: false })
@Index('listings_by_city_and_price', { synchronize: false })
@Index('listings_by_words', { synchronize: false })
@Check('listings_price_range', 'price_cents BETWEEN 1 AND 100000000')
@Check('listings_deal_known', oneOf('deal', DEALS))
@Check('listings_category_known', oneOf('category', LISTING_CATEGORIES))
@Check('listings_condition_known', oneOf('condition', LISTING_CONDITIONS))
@Check('listings_state_known', oneOf('state', LISTING_STATES))
@Check('listings_seller_known', oneOf('seller_kind', SELLER_KINDS))
@Check('listings_period_known', oneOf('rent_period', RENT_PERIODS))
@Check('listings_rent_has_period', `(deal = 'rent') = (rent_period IS NOT NULL)`)
@Check('listings_title_length', 'char_length(title) BETWEEN 3 AND 80')
export class ListingRow extends LocatedPart {
  /** A trigger copies the post's. */
  @Instant({ nullable: true })
  published_at!: Date | null;

  @Column('integer')
  price_cents!: number;

  @Column('text')
  currency!: string;

  @Column('text')
  deal!: Listing['deal'];

  @Column('text')
  category!: Listing['category'];

  @Column('text')
  condition!: Listing['condition'];

  @Column('text', { default: 'available' })
  state!: Listing['state'];

  @Column('text')
  seller_kind!: Listing['seller_kind'];

  @Column('text', { nullable: true })
  rent_period!: Listing['rent_period'];

  @Column('text')
  title!: string;

  /** Of its title and its description. */
  @Column('tsvector')
  words!: string;
}
