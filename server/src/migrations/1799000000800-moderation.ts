import { ForwardMigration } from '../database/forward-migration';

export class Moderation1799000000800 extends ForwardMigration {
  protected readonly sql = `
    CREATE TABLE report_cases (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      target_type text NOT NULL,
      target_id uuid NOT NULL,
      member_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      author_id uuid REFERENCES profiles ON DELETE SET NULL,
      post_id uuid REFERENCES posts ON DELETE CASCADE,
      comment_id uuid REFERENCES comments ON DELETE CASCADE,
      profile_id uuid REFERENCES profiles ON DELETE CASCADE,
      message_id uuid REFERENCES messages ON DELETE CASCADE,
      rating_id uuid REFERENCES ratings ON DELETE CASCADE,
      status text NOT NULL DEFAULT 'open',
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      CONSTRAINT report_cases_status_known CHECK (status IN ('open', 'closed')),
      CONSTRAINT report_cases_one_target
        CHECK (num_nonnulls(post_id, comment_id, profile_id, message_id, rating_id) = 1)
    );
    CREATE UNIQUE INDEX ON report_cases (target_id) WHERE status = 'open';
    CREATE INDEX ON report_cases (created_at, id) WHERE status = 'open';
    CREATE INDEX ON report_cases (member_id);
    CREATE INDEX ON report_cases (author_id);
    CREATE INDEX ON report_cases (post_id);
    CREATE INDEX ON report_cases (comment_id);
    CREATE INDEX ON report_cases (profile_id);
    CREATE INDEX ON report_cases (message_id);
    CREATE INDEX ON report_cases (rating_id);

    CREATE TABLE reports (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      case_id uuid NOT NULL REFERENCES report_cases ON DELETE CASCADE,
      reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      reason text NOT NULL,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      CONSTRAINT reports_reason_length CHECK (char_length(reason) BETWEEN 1 AND 500)
    );
    CREATE UNIQUE INDEX ON reports (case_id, reporter_id);
    CREATE INDEX ON reports (reporter_id);

    CREATE TABLE support_tickets (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      subject text NOT NULL,
      message text NOT NULL,
      status text NOT NULL DEFAULT 'open',
      admin_reply text,
      answered_at timestamptz(3),
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      CONSTRAINT support_tickets_status_known CHECK (status IN ('open', 'answered', 'closed')),
      CONSTRAINT support_tickets_subject_length CHECK (char_length(subject) BETWEEN 1 AND 120),
      CONSTRAINT support_tickets_message_length CHECK (char_length(message) BETWEEN 1 AND 4000)
    );
    CREATE INDEX ON support_tickets (user_id, created_at, id);
    CREATE INDEX ON support_tickets (status, created_at, id);

    CREATE INDEX ON users (created_at, id);
    CREATE INDEX users_suspended ON users (created_at, id) WHERE status = 'suspended';
    CREATE INDEX users_email_start ON users (email text_pattern_ops);
  `;
}
