import { ForwardMigration } from '../database/forward-migration';

export class AdminActions1799000000640 extends ForwardMigration {
  protected readonly sql = `
    CREATE TABLE admin_actions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      admin_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      decision text NOT NULL,
      target_type text NOT NULL,
      target_id uuid NOT NULL,
      member_id uuid REFERENCES users ON DELETE SET NULL,
      revision integer,
      reason text,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      CONSTRAINT admin_actions_decision_known CHECK (decision IN (
        'approved', 'rejected', 'removed', 'dismissed', 'suspended', 'restored', 'answered', 'closed'
      )),
      CONSTRAINT admin_actions_target_known CHECK (target_type IN (
        'post', 'comment', 'profile', 'message', 'rating', 'user', 'ticket'
      ))
    );
    CREATE INDEX ON admin_actions (created_at, id);
    CREATE INDEX ON admin_actions (target_id);
    CREATE INDEX ON admin_actions (admin_id);
    CREATE INDEX ON admin_actions (member_id);
  `;
}
