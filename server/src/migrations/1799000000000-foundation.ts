import { ForwardMigration } from '../database/forward-migration';

export class Foundation1799000000000 extends ForwardMigration {
  protected readonly sql = `
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text,
      email_confirmed_at timestamptz(3),
      password_hash text,
      role text NOT NULL DEFAULT 'member',
      status text NOT NULL DEFAULT 'active',
      language text NOT NULL DEFAULT 'en',
      terms_accepted_at timestamptz(3) NOT NULL DEFAULT now(),
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      CONSTRAINT users_role_known CHECK (role IN ('member', 'admin')),
      CONSTRAINT users_status_known CHECK (status IN ('active', 'suspended', 'deleted'))
    );
    CREATE UNIQUE INDEX ON users (email);

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      token_hash bytea NOT NULL,
      created_at timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX ON sessions (user_id);
    CREATE UNIQUE INDEX ON sessions (token_hash);

    CREATE TABLE idempotency_keys (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      key_hash bytea NOT NULL,
      record_id uuid NOT NULL,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      PRIMARY KEY (user_id, key_hash)
    );

    -- In the shape that rate-limiter-flexible reads and writes. Unlogged, so that counting a call
    -- never waits for the disk: a crash of the database only starts the counts again.
    CREATE UNLOGGED TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );

    -- Socket.IO's adapter passes events too large for NOTIFY through this table.
    CREATE TABLE socket_io_attachments (
      id bigserial UNIQUE,
      created_at timestamptz DEFAULT now(),
      payload bytea
    );
  `;
}
