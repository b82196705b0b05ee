import { ForwardMigration } from '../database/forward-migration';

const ON_SALE = `published_at IS NOT NULL AND state <> 'sold'`;

// Each index also holds the list's other filters, so that passing over a row never reads the table.
export class Trade1799000000630 extends ForwardMigration {
  protected readonly sql = `
    CREATE TABLE listings (
      post_id uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
      published_at timestamptz(3),
      price_cents integer NOT NULL,
      currency text NOT NULL,
      deal text NOT NULL,
      category text NOT NULL,
      condition text NOT NULL,
      state text NOT NULL DEFAULT 'available',
      seller_kind text NOT NULL,
      rent_period text,
      title text NOT NULL,
      city text NOT NULL,
      town_id integer,
      city_key text NOT NULL,
      words tsvector NOT NULL,
      CONSTRAINT listings_price_range CHECK (price_cents BETWEEN 1 AND 100000000),
      CONSTRAINT listings_deal_known CHECK (deal IN ('sale', 'rent')),
      CONSTRAINT listings_category_known CHECK (category IN ('instrument', 'accessory')),
      CONSTRAINT listings_condition_known CHECK (condition IN ('new', 'used')),
      CONSTRAINT listings_state_known CHECK (state IN ('available', 'reserved', 'sold')),
      CONSTRAINT listings_seller_known CHECK (seller_kind IN ('shop', 'luthier', 'private')),
      CONSTRAINT listings_period_known CHECK (rent_period IN ('day', 'week', 'month')),
      CONSTRAINT listings_rent_has_period CHECK ((deal = 'rent') = (rent_period IS NOT NULL)),
      CONSTRAINT listings_title_length CHECK (char_length(title) BETWEEN 3 AND 80)
    );
    CREATE INDEX listings_newest ON listings (published_at, post_id)
      INCLUDE (price_cents, currency, deal, category, condition) WHERE ${ON_SALE};
    CREATE INDEX listings_by_city ON listings (city_key, published_at, post_id)
      INCLUDE (price_cents, currency, deal, category, condition) WHERE ${ON_SALE};
    CREATE INDEX listings_by_price ON listings (currency, price_cents, post_id)
      INCLUDE (published_at, deal, category, condition) WHERE ${ON_SALE};
    CREATE INDEX listings_by_city_and_price ON listings (city_key, currency, price_cents, post_id)
      INCLUDE (published_at, deal, category, condition) WHERE ${ON_SALE};
    -- Not partial: deleting an account looks for its words in sold and pending listings too.
    CREATE INDEX listings_by_words ON listings USING gin (words) WITH (fastupdate = off);

    CREATE TABLE lessons (
      post_id uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
      published_at timestamptz(3),
      subject text NOT NULL,
      topic text NOT NULL,
      mode text NOT NULL,
      price_cents integer,
      currency text NOT NULL,
      city text NOT NULL,
      town_id integer,
      city_key text NOT NULL,
      CONSTRAINT lessons_subject_length CHECK (char_length(subject) BETWEEN 1 AND 60),
      CONSTRAINT lessons_mode_known CHECK (mode IN ('online', 'in_person', 'both')),
      CONSTRAINT lessons_price_range CHECK (price_cents BETWEEN 0 AND 100000000)
    );
    CREATE INDEX lessons_newest ON lessons (published_at, post_id) INCLUDE (mode);
    CREATE INDEX lessons_by_topic ON lessons (topic, published_at, post_id) INCLUDE (mode, subject);
    CREATE INDEX lessons_by_city ON lessons (city_key, published_at, post_id)
      INCLUDE (mode, topic, subject);

    -- Listings and lessons repeat their post's time, so that one index both filters and orders them.
    CREATE FUNCTION date_trade_details() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE listings SET published_at = NEW.published_at WHERE post_id = NEW.id;
      UPDATE lessons SET published_at = NEW.published_at WHERE post_id = NEW.id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER date_trade_details AFTER UPDATE OF published_at ON posts
      FOR EACH ROW WHEN (NEW.kind IN ('marketplace', 'lesson'))
      EXECUTE FUNCTION date_trade_details();

    CREATE TABLE concerts (
      post_id uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
      profile_id uuid NOT NULL,
      starts_at timestamptz(3) NOT NULL,
      local_starts_at text COLLATE "C" NOT NULL,
      time_zone text,
      venue_name text NOT NULL,
      venue_profile_id uuid REFERENCES profiles ON DELETE SET NULL,
      address text NOT NULL,
      lat double precision,
      lng double precision,
      city text NOT NULL,
      town_id integer,
      city_key text NOT NULL,
      ticket_url text,
      cancelled boolean NOT NULL DEFAULT false,
      CONSTRAINT concerts_venue_length CHECK (char_length(venue_name) BETWEEN 1 AND 100),
      CONSTRAINT concerts_address_length CHECK (char_length(address) BETWEEN 1 AND 200),
      CONSTRAINT concerts_position_whole CHECK ((lat IS NULL) = (lng IS NULL))
    );
    CREATE INDEX ON concerts (local_starts_at, post_id);
    CREATE INDEX ON concerts (city_key, local_starts_at, post_id);
    CREATE INDEX ON concerts (profile_id, local_starts_at);
    CREATE INDEX ON concerts (venue_profile_id, local_starts_at);
  `;
}
