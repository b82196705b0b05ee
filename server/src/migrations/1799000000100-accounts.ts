import { ForwardMigration } from '../database/forward-migration';

export class Accounts1799000000100 extends ForwardMigration {
  protected readonly sql = `
    ALTER TABLE users ADD pending_email text;

    CREATE TABLE mailed_codes (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      purpose text NOT NULL,
      code_hash bytea NOT NULL,
      tries_left smallint NOT NULL,
      expires_at timestamptz(3) NOT NULL,
      PRIMARY KEY (user_id, purpose),
      CONSTRAINT mailed_codes_purpose_known CHECK (purpose IN ('confirm', 'reset', 'link'))
    );

    CREATE TABLE identities (
      provider text NOT NULL,
      subject text NOT NULL,
      alias text,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      PRIMARY KEY (provider, subject),
      CONSTRAINT identities_provider_known CHECK (provider IN ('facebook', 'twitter', 'instagram'))
    );
    CREATE UNIQUE INDEX ON identities (user_id, provider);
    CREATE INDEX ON identities (alias);

    CREATE TABLE social_steps (
      secret_hash bytea PRIMARY KEY,
      facts jsonb NOT NULL,
      expires_at timestamptz(3) NOT NULL
    );
  `;
}
