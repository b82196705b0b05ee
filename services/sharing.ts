/** Something that has a public page. */
export interface Shareable {
  readonly title: string;
  readonly path: `/${'post' | 'profile'}/${string}`;
}

interface TextFile {
  readonly name: string;
  readonly mimeType: string;
  readonly text: string;
}

interface RemoteFile extends Omit<TextFile, 'text'> {
  readonly url: string;
}

export interface Sharing {
  /** Offers the page's link in the system's sheet or, where there is none, copies it. */
  share(page: Shareable): Promise<'offered' | 'copied'>;
  /** Offers a file in the system's sheet or, in a browser, downloads it. */
  shareText(file: TextFile): Promise<void>;
  /** The same for a file on our server, such as a poster, which is fetched first. */
  shareFile(file: RemoteFile): Promise<void>;
}
