import type { Readable } from 'node:stream';

/** Both ends count, as in HTTP. */
export interface ByteRange {
  readonly start: number;
  readonly end: number;
}

export interface StoredBytes {
  readonly stream: Readable;
  readonly length: number;
}

/** Where files are kept. A key is written once, and is a plain file name. */
export interface Storage {
  /** Resolves once a copy of the local file is safely kept. */
  save(key: string, localPath: string): Promise<void>;
  /** Null for an unknown key. A range must lie within the file. */
  read(key: string, range?: ByteRange): Promise<StoredBytes | null>;
  /** Does nothing for an unknown key. */
  remove(key: string): Promise<void>;
}
