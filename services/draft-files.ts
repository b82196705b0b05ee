import { Directory, File, Paths } from 'expo-file-system';

// The system may clear the cache directory, where pickers leave their files. Keys are relative
// paths, because iOS changes the absolute path of the document directory when the app is updated.

const DIRECTORY_NAME = 'drafts';

/** Moves the picked file at `uri` into permanent storage, and returns its key. */
export async function storeDraftFile(
  draftId: string,
  fileId: string,
  uri: string,
): Promise<string> {
  const directory = new Directory(Paths.document, DIRECTORY_NAME, draftId);
  directory.create({ intermediates: true, idempotent: true });
  const file = new File(uri);
  // The players of iOS identify a format by the file's extension.
  const fileName = fileId + file.extension;
  file.move(new File(directory, fileName));
  return `${draftId}/${fileName}`;
}

/** Returns null if the file no longer exists. */
export async function getDraftFileUri(fileKey: string): Promise<string | null> {
  const file = new File(Paths.document, DIRECTORY_NAME, fileKey);
  return file.exists ? file.uri : null;
}

export async function deleteDraftFiles(draftId: string): Promise<void> {
  const directory = new Directory(Paths.document, DIRECTORY_NAME, draftId);
  if (directory.exists) directory.delete();
}
