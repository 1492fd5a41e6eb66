export interface TrackFile {
  uri: string;
  /** False once the system has purged the cache. */
  isAvailable: () => boolean;
  deleteFile: () => void;
}

export class InsufficientSpaceError extends Error {
  constructor(requiredBytes: number, availableBytes: number) {
    super(`track requires ${requiredBytes} bytes, but ${availableBytes} are available`);
  }
}
