// A picker's object URL lasts only as long as the page, so the file's bytes go into IndexedDB.

const DATABASE_NAME = 'tarima.drafts';
const STORE_NAME = 'files';

const objectUrls = new Map<string, string>();

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Resolves with the request's result once its transaction has committed. */
async function runTransaction<Result>(
  mode: IDBTransactionMode,
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const database = await openDatabase();
  return new Promise<Result>((resolve, reject) => {
    const transaction = database.transaction(STORE_NAME, mode);
    const request = createRequest(transaction.objectStore(STORE_NAME));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => database.close());
}

export async function storeDraftFile(
  draftId: string,
  fileId: string,
  uri: string,
): Promise<string> {
  const fileKey = `${draftId}/${fileId}`;
  const blob = await (await fetch(uri)).blob();
  await runTransaction('readwrite', (store) => store.put(blob, fileKey));
  URL.revokeObjectURL(uri);
  return fileKey;
}

export async function getDraftFileUri(fileKey: string): Promise<string | null> {
  const blob = await runTransaction<Blob | undefined>('readonly', (store) => store.get(fileKey));
  if (!blob) return null;
  const url = objectUrls.get(fileKey) ?? URL.createObjectURL(blob);
  objectUrls.set(fileKey, url);
  return url;
}

export async function deleteDraftFiles(draftId: string): Promise<void> {
  const keyRange = IDBKeyRange.bound(`${draftId}/`, `${draftId}/\uffff`);
  await runTransaction('readwrite', (store) => store.delete(keyRange));
  for (const [fileKey, url] of objectUrls) {
    if (!keyRange.includes(fileKey)) continue;
    URL.revokeObjectURL(url);
    objectUrls.delete(fileKey);
  }
}
