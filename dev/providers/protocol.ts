import type { ClientKeys } from '../../server/src/social/offer';
import type { Grants } from './grants';

/** The query, or the form, of one request. */
export type Fields = Readonly<Partial<Record<string, string>>>;

export interface ProviderCall {
  readonly fields: Fields;
  readonly authorization: string | undefined;
  readonly keys: ClientKeys;
  readonly grants: Grants;
}

export type Reply = readonly [status: number, body: object];

/** What sets one provider apart from the others. */
export interface Protocol {
  readonly title: string;
  readonly color: string;
  readonly sharesEmail: boolean;
  readonly codeSeconds: number;
  readonly tokenMethod: 'get' | 'post';
  /** What a refusal of consent adds to the callback's query. */
  readonly denial: Readonly<Record<string, string>>;
  /** What the provider appends to the callback's address. */
  readonly fragment: string;
  /** Why the consent page refuses a request that OAuth itself would allow. */
  objection(query: Fields): string | null;
  token(call: ProviderCall): Reply;
  user(call: ProviderCall): Reply;
}
