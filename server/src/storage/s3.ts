import { open } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { NoSuchKey, S3 } from '@aws-sdk/client-s3';
import type { Storage } from './storage';

/** Each member who watches a video holds a connection, so the SDK's fifty would run out. */
const AGENT = { keepAlive: true, maxSockets: Infinity };

/** Without a logger the SDK prints plain text on a failed upload, which callers log as JSON. */
const discardLine = (): void => undefined;
const LOGGER = { debug: discardLine, info: discardLine, warn: discardLine, error: discardLine };

/** Reads `https://ACCESS_KEY:SECRET@host/bucket?region=REGION`. */
export function connectToBucket(address: string): { s3: S3; Bucket: string } {
  const { origin, username, password, pathname, searchParams } = new URL(address);
  const s3 = new S3({
    endpoint: origin,
    region: searchParams.get('region') ?? 'us-east-1',
    credentials: {
      accessKeyId: decodeURIComponent(username),
      secretAccessKey: decodeURIComponent(password),
    },
    forcePathStyle: true,
    logger: LOGGER,
    // Stores other than Amazon's may not read the chunked bodies that checksums bring.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5000,
      socketTimeout: 60_000,
      httpAgent: AGENT,
      httpsAgent: AGENT,
    },
  });
  return { s3, Bucket: pathname.replaceAll('/', '') };
}

export function createS3Storage(address: string): Storage {
  const { s3, Bucket } = connectToBucket(address);

  return {
    async save(Key, localPath) {
      const file = await open(localPath);
      const Body = file.createReadStream();
      try {
        await s3.putObject({ Bucket, Key, Body, ContentLength: (await file.stat()).size });
      } finally {
        Body.destroy();
      }
    },

    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      try {
        const { Body, ContentLength = 0 } = await s3.getObject({ Bucket, Key, Range });
        return Body instanceof Readable ? { stream: Body, length: ContentLength } : null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    async remove(Key) {
      await s3.deleteObject({ Bucket, Key });
    },
  };
}
