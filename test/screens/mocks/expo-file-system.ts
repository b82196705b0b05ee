/** The URIs of the files that exist. */
export const fileUris = new Set();

export const Paths = { document: { uri: 'file:///documents' } };

const joinUri = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class File {
  constructor(...parts) {
    this.uri = joinUri(parts);
    this.extension = this.uri.slice(this.uri.lastIndexOf('.'));
    this.exists = fileUris.has(this.uri);
  }

  move(destination) {
    fileUris.add(destination.uri);
  }
}

export class Directory {
  create = jest.fn();
  exists = true;

  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  delete() {
    for (const uri of fileUris) if (uri.startsWith(`${this.uri}/`)) fileUris.delete(uri);
  }
}
