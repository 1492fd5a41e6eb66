/** Sparse files by URI: each is the list of writes made to it. */
export const files = new Map();

export const Paths = { cache: { uri: 'file:///cache' }, availableDiskSpace: 2 ** 33 };
export const FileMode = { ReadWrite: 'rw' };

const joinUri = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
  exists = true;

  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  create() {}

  delete() {
    for (const uri of files.keys()) if (uri.startsWith(`${this.uri}/`)) files.delete(uri);
  }
}

export class File {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return files.has(this.uri);
  }

  /** Seeking alone does not extend a file: only a write does. */
  get size() {
    return files
      .get(this.uri)
      .reduce((size, { byteOffset, bytes }) => Math.max(size, byteOffset + bytes.length), 0);
  }

  create() {
    files.set(this.uri, []);
  }

  delete() {
    if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  write(bytes) {
    files.set(this.uri, [{ byteOffset: 0, bytes }]);
  }

  open() {
    const segments = files.get(this.uri);
    return {
      offset: 0,
      writeBytes(bytes) {
        segments.push({ byteOffset: this.offset, bytes });
        this.offset += bytes.length;
      },
      close() {},
    };
  }
}
