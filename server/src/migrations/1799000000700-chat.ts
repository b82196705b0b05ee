import { ForwardMigration } from '../database/forward-migration';

export class Chat1799000000700 extends ForwardMigration {
  protected readonly sql = `
    CREATE TABLE conversations (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      last_seq integer NOT NULL DEFAULT 0,
      created_at timestamptz(3) NOT NULL DEFAULT now()
    );

    CREATE TABLE conversation_sides (
      conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      peer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      profile_id uuid REFERENCES profiles ON DELETE SET NULL,
      peer_profile_id uuid REFERENCES profiles ON DELETE SET NULL,
      about_type text,
      about_id uuid,
      read_seq integer NOT NULL DEFAULT 0,
      unread_count integer NOT NULL DEFAULT 0,
      unannounced_since timestamptz(3),
      active_at timestamptz(3),
      PRIMARY KEY (conversation_id, user_id),
      CONSTRAINT conversation_sides_two_people CHECK (user_id <> peer_id),
      CONSTRAINT conversation_sides_unread_counted CHECK (unread_count >= 0)
    );
    CREATE UNIQUE INDEX ON conversation_sides (user_id, peer_id);
    CREATE INDEX ON conversation_sides (user_id, active_at, conversation_id);
    CREATE INDEX conversation_sides_unread ON conversation_sides (user_id) WHERE unread_count > 0;
    CREATE INDEX ON conversation_sides (unannounced_since) WHERE unannounced_since IS NOT NULL;
    CREATE INDEX ON conversation_sides (peer_id);
    CREATE INDEX ON conversation_sides (profile_id);
    CREATE INDEX ON conversation_sides (peer_profile_id);

    CREATE TABLE messages (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
      seq integer NOT NULL,
      sender_id uuid NOT NULL REFERENCES users,
      client_id text,
      body text,
      image_id uuid REFERENCES media ON DELETE SET NULL,
      about_type text,
      about_id uuid,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      read_at timestamptz(3),
      CONSTRAINT messages_body_length CHECK (char_length(body) BETWEEN 1 AND 2000),
      CONSTRAINT messages_about_known CHECK (about_type IN ('profile', 'post'))
    );
    CREATE UNIQUE INDEX ON messages (conversation_id, seq);
    CREATE UNIQUE INDEX messages_sent_once ON messages (sender_id, conversation_id, client_id);
    CREATE INDEX ON messages (image_id) WHERE image_id IS NOT NULL;
    CREATE TRIGGER count_media_uses AFTER INSERT OR DELETE OR UPDATE OF image_id ON messages
      FOR EACH ROW EXECUTE FUNCTION count_media_uses('image_id');

    -- One plan serves everybody. Made for the average few rows, it would sort all of a busy member's.
    ALTER TABLE conversation_sides ALTER user_id SET (n_distinct = -0.01);
    ALTER TABLE messages ALTER conversation_id SET (n_distinct = -0.01);

    -- The peer keeps the conversation. It goes once both accounts are deleted.
    CREATE FUNCTION leave_conversations() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      DELETE FROM conversations USING conversation_sides side, users peer
      WHERE side.user_id = NEW.id AND conversations.id = side.conversation_id
        AND peer.id = side.peer_id AND peer.status = 'deleted';
      DELETE FROM conversation_sides WHERE user_id = NEW.id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER leave_conversations AFTER UPDATE OF status ON users
      FOR EACH ROW WHEN (NEW.status = 'deleted') EXECUTE FUNCTION leave_conversations();
  `;
}
