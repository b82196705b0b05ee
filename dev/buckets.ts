import { randomUUID } from 'node:crypto';
import { connectToBucket } from '../server/src/storage/s3';

interface ScratchBucket {
  /** For the server's `S3_URL`. */
  readonly url: string;
  listKeys(): Promise<string[]>;
  deleteBucket(): Promise<void>;
}

/** Creates a bucket in the store at `storeUrl`, which is `http://ACCESS_KEY:SECRET@host:port`. */
export async function createScratchBucket(storeUrl: string): Promise<ScratchBucket> {
  const url = Object.assign(new URL(storeUrl), { pathname: `tarima-test-${randomUUID()}` }).href;
  const { s3, Bucket } = connectToBucket(url);
  await s3.createBucket({ Bucket });

  async function listKeys(): Promise<string[]> {
    const keys: string[] = [];
    let ContinuationToken: string | undefined;
    do {
      const page = await s3.listObjectsV2({ Bucket, ContinuationToken });
      keys.push(...(page.Contents ?? []).flatMap(({ Key }) => Key ?? []));
      ContinuationToken = page.NextContinuationToken;
    } while (ContinuationToken);
    return keys;
  }

  async function deleteBucket(): Promise<void> {
    for (const Key of await listKeys()) await s3.deleteObject({ Bucket, Key });
    await s3.deleteBucket({ Bucket });
  }

  return { url, listKeys, deleteBucket };
}
