import { ForwardMigration } from '../database/forward-migration';

const KINDS = `'like', 'comment', 'repost', 'follow', 'rating', 'message',
  'post_approved', 'post_rejected', 'post_removed', 'ticket_answered'`;

export class Notifications1799000000900 extends ForwardMigration {
  protected readonly sql = `
    CREATE TABLE notifications (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      kind text NOT NULL,
      ref_id uuid NOT NULL,
      post_id uuid REFERENCES posts ON DELETE CASCADE,
      profile_id uuid REFERENCES profiles ON DELETE CASCADE,
      conversation_id uuid REFERENCES conversations ON DELETE CASCADE,
      ticket_id uuid REFERENCES support_tickets ON DELETE CASCADE,
      actor_count integer NOT NULL DEFAULT 0,
      read boolean NOT NULL DEFAULT false,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      CONSTRAINT notifications_kind_known CHECK (kind IN (${KINDS}))
    );
    CREATE INDEX ON notifications (user_id, created_at, id);
    CREATE INDEX notifications_unread ON notifications (user_id, created_at, id) WHERE NOT read;
    CREATE UNIQUE INDEX notifications_open_group ON notifications (user_id, kind, ref_id)
      WHERE NOT read;
    CREATE INDEX ON notifications (post_id) WHERE post_id IS NOT NULL;
    CREATE INDEX ON notifications (profile_id) WHERE profile_id IS NOT NULL;
    CREATE INDEX ON notifications (conversation_id) WHERE conversation_id IS NOT NULL;
    CREATE INDEX ON notifications (ticket_id) WHERE ticket_id IS NOT NULL;

    CREATE TABLE notification_actors (
      notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
      profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      recipient_id uuid NOT NULL,
      ref_id uuid NOT NULL,
      comment_id uuid REFERENCES comments ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      PRIMARY KEY (notification_id, profile_id)
    );
    CREATE INDEX ON notification_actors (notification_id, created_at);
    CREATE INDEX ON notification_actors (profile_id, recipient_id, ref_id);
    CREATE INDEX ON notification_actors (comment_id) WHERE comment_id IS NOT NULL;

    -- Plans as if every list had a hundred rows, so that a long one is walked in order, not sorted.
    ALTER TABLE notifications ALTER user_id SET (n_distinct = -0.01);
    ALTER TABLE notification_actors ALTER notification_id SET (n_distinct = -0.01);

    CREATE FUNCTION count_notification_actors() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      IF TG_OP = 'INSERT' THEN
        UPDATE notifications SET actor_count = actor_count + 1 WHERE id = NEW.notification_id;
      ELSE
        UPDATE notifications SET actor_count = actor_count - 1 WHERE id = OLD.notification_id;
        DELETE FROM notifications WHERE id = OLD.notification_id AND actor_count = 0;
      END IF;
      RETURN NULL;
    END $$;
    CREATE TRIGGER count_actors AFTER INSERT OR DELETE ON notification_actors
      FOR EACH ROW EXECUTE FUNCTION count_notification_actors();

    CREATE TABLE notification_mutes (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      toggle text NOT NULL,
      PRIMARY KEY (user_id, toggle),
      CONSTRAINT notification_mutes_toggle_known
        CHECK (toggle IN (${KINDS}, 'unread_message_email'))
    );

    CREATE FUNCTION forget_notifications() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      DELETE FROM notifications WHERE user_id = NEW.id;
      DELETE FROM notification_mutes WHERE user_id = NEW.id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER forget_notifications AFTER UPDATE OF status ON users
      FOR EACH ROW WHEN (NEW.status = 'deleted') EXECUTE FUNCTION forget_notifications();
  `;
}
