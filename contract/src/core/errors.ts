import { z } from 'zod';
import { fieldProblemSchema } from './problems';

/** Every refusal that the API gives: its HTTP status and its English message. */
export const refusals = {
  signed_out: [401, 'Sign in to continue'],
  suspended: [403, 'This account is suspended'],
  forbidden: [403, 'You are not allowed to do this'],
  profile_required: [403, 'Set up a profile first'],
  not_your_profile: [403, 'That profile is not one of yours'],
  not_found: [404, 'This does not exist, or is no longer available'],
  too_large: [413, 'That is too large to send'],
  invalid: [422, 'Some fields need another look'],
  malformed: [422, 'The request could not be read'],
  too_fast: [429, 'Too many attempts. Wait a little and try again'],
  internal: [500, 'Something went wrong on our side'],
  unavailable: [503, 'Tarima is unavailable for a moment. Try again shortly'],

  // Accounts
  wrong_credentials: [401, 'The e-mail or the password is wrong'],
  email_taken: [409, 'An account already uses this e-mail address'],
  email_required: [409, 'Add an e-mail address first'],
  nothing_to_confirm: [409, 'No e-mail address is waiting to be confirmed'],
  last_sign_in_method: [409, 'Add another way to sign in before you remove this one'],
  social_denied: [403, 'You did not give Tarima permission, so nothing has changed'],
  social_unavailable: [503, 'That service is not answering. Try again later, or use another'],
  social_expired: [409, 'This sign-in has expired. Start it again'],
  social_taken: [409, 'That social account is linked to another Tarima account'],
  social_already_linked: [
    409,
    'Another account of that service is linked already. Unlink it first',
  ],

  // Media
  empty_file: [422, 'The file is empty'],
  unsupported_file: [
    422,
    'Use a picture (JPEG, PNG, WebP, GIF, AVIF), a video (MP4, MOV, WebM) or audio (MP3, M4A, AAC, WAV, FLAC, Ogg)',
  ],
  unsupported_codec: [422, 'This encoding cannot be played. Export it as H.264, AAC or MP3'],
  damaged_file: [422, 'The file is damaged or incomplete'],
  too_many_pixels: [422, 'A picture can have up to 64 megapixels'],
  video_too_long: [422, 'A video can last up to 3 minutes'],
  image_too_large: [413, 'A picture can be up to 20 MB'],
  video_too_large: [413, 'A video can be up to 100 MB'],
  audio_too_large: [413, 'An audio file can be up to 20 MB'],
  file_too_large: [413, 'A video can be up to 100 MB, and any other file up to 20 MB'],
  bad_range: [416, 'The file has no such range of bytes'],
  storage_unavailable: [503, 'Files are unavailable for a moment. Try again shortly'],

  // Profiles
  type_taken: [409, 'You already have a profile of this type'],
  own_profile: [403, "You can't follow or rate your own profiles"],
  cannot_reach: [403, "You can't follow or rate this user"],
  last_profile: [409, 'An account needs at least one profile'],

  // Discover
  shortlist_full: [409, 'Your saved places are full. Remove one to save another'],

  // Posts
  not_approved: [409, 'This post has not been approved'],
  already_decided: [409, 'This post has already been reviewed'],
  post_removed: [409, 'A removed post cannot be edited'],
  stale_revision: [409, 'The post was edited after you opened it'],

  // Chat
  cannot_message: [403, "You can't message this user"],

  // Moderation
  report_closed: [409, 'These reports have already been dealt with'],
  ticket_closed: [409, 'This ticket is closed'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof refusals;

export const apiErrorSchema = z
  .object({
    code: z.enum(Object.keys(refusals) as ErrorCode[]),
    message: z.string(),
    fields: z.record(z.string(), fieldProblemSchema).optional(),
  })
  .meta({ id: 'Error' });
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
