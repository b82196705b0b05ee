import type { ReportTarget, Resolution } from '@tarima/contract';
import { recordAction } from '../admin/record';
import { MessageRow } from '../chat/message.entity';
import { transaction } from '../database/transaction';
import { dropProfile } from '../profiles/manage-profiles';
import { RatingRow } from '../ratings/rating.entity';
import { CommentRow } from '../reactions/comment.entity';
import { found, Refusal } from '../refusal';
import { removePost, type Reviewer } from '../review/verdicts';
import { setStanding } from '../suspension/standing';
import { ReportCaseRow } from './report-case.entity';

type Removal = (reviewer: Reviewer, openCase: ReportCaseRow) => Promise<unknown>;

const REMOVALS: Record<Exclude<ReportTarget, 'post'>, Removal> = {
  comment: ({ db }, { target_id }) => db.delete(CommentRow, target_id),
  rating: ({ db }, { target_id }) => db.delete(RatingRow, target_id),
  profile: ({ db }, { member_id, target_id }) => dropProfile(db, member_id, target_id),
  // The emptied message stays, because clients take a gap in the numbering for a lost one.
  message: ({ db }, { target_id }) =>
    db.update(MessageRow, target_id, { body: null, image_id: null }),
};

async function carryOut(
  reviewer: Reviewer,
  openCase: ReportCaseRow,
  resolution: Resolution,
): Promise<void> {
  const { target_type, target_id, member_id } = openCase;
  const action = { admin_id: reviewer.adminId, target_type, target_id, member_id };
  if (resolution.outcome === 'dismiss') {
    return recordAction(reviewer.db, { ...action, decision: 'dismissed' });
  }

  const { outcome, reason } = resolution;
  if (outcome === 'suspend') {
    await setStanding(reviewer, reviewer.adminId, { id: member_id, status: 'suspended', reason });
  } else if (target_type === 'post') {
    await removePost(reviewer, target_id, reason);
  } else {
    await REMOVALS[target_type](reviewer, openCase);
    await recordAction(reviewer.db, { ...action, decision: 'removed', reason });
  }
}

export function resolveCase(reviewer: Reviewer, id: string, resolution: Resolution): Promise<void> {
  return transaction(reviewer.db, async (tx) => {
    const lock = { mode: 'for_no_key_update' } as const;
    const openCase = found(await tx.findOne(ReportCaseRow, { where: { id }, lock }));
    if (openCase.status === 'closed') throw new Refusal('report_closed');

    await tx.update(ReportCaseRow, id, { status: 'closed' });
    await carryOut({ ...reviewer, db: tx }, openCase, resolution);
  });
}
