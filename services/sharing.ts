/** Something that has a public page. */
export interface Shareable {
  readonly title: string;
  readonly path: `/${'post' | 'profile'}/${string}`;
}

export interface Sharing {
  /** Offers the page's link in the system's sheet or, where there is none, copies it. */
  share(page: Shareable): Promise<'offered' | 'copied'>;
}
