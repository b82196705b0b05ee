import { upload } from './media';

/** A date so many days from today, as `2027-04-03`. */
export const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

const LINK = { url: 'https://example.org/song', title: 'Our song' };

/** The least that each kind needs. `file` is uploaded. */
const SAMPLES = {
  photo: { file: 'image' },
  video: { file: 'video' },
  audio: { file: 'audio' },
  text: { body: 'Looking for a drummer' },
  link: { links: [LINK] },
  playlist: { links: [LINK, { url: 'https://example.org/b-side' }] },
  offer: { offer: { title: 'Two hours for one' } },
  concert: {
    file: 'image',
    concert: {
      venue_name: 'Sala Acústica',
      address: 'Calle Mayor 1',
      city: 'Madrid',
      starts_at: `${inDays(30)}T21:00`,
    },
  },
  lesson: { lesson: { subject: 'guitar', mode: 'in_person', city: 'Madrid' } },
  marketplace: {
    file: 'image',
    listing: {
      deal: 'sale',
      category: 'instrument',
      title: 'Fender Stratocaster',
      condition: 'used',
      price: '650.00',
      currency: 'EUR',
      city: 'Madrid',
    },
  },
};

/** A valid body for `createPost`. Changes merge into it: `{listing: {price: '10'}}`. */
export async function postInput(author, kind = 'text', changes = {}) {
  const { file, ...sample } = SAMPLES[kind];
  const input = { kind, ...sample, ...changes };
  for (const part of ['concert', 'lesson', 'listing', 'offer']) {
    if (sample[part]) input[part] = { ...sample[part], ...changes[part] };
  }
  if (file) input.media_ids ??= [(await upload(author, file)).id];
  return input;
}

export async function pendingPost(author, kind, changes) {
  return author.createPost({ body: await postInput(author, kind, changes) });
}

/** `const { admin, approve, publish } = await reviewer(server)`, then `publish(author, 'concert')`. */
export async function reviewer(server) {
  const admin = await server.account({ role: 'admin' });
  const approve = ({ id, revision }) => admin.approvePost({ params: { id }, body: { revision } });
  const publish = async (author, kind, changes) =>
    approve(await pendingPost(author, kind, changes));
  return { admin, approve, publish };
}
