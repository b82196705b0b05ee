import { reviewer } from '../support/posts';

/** An admin, with `publish(author, kind, changes)`, `approve(post)` and `reject(post, reason)`. */
export async function createReviewer(people) {
  const { admin, approve, publish } = await reviewer({ account: () => people.admin() });
  const reject = ({ id, revision }, reason) =>
    admin.rejectPost({ params: { id }, body: { revision, reason } });
  return { admin, approve, publish, reject };
}
