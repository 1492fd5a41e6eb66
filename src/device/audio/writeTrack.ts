import { FileMode, Paths, type File } from 'expo-file-system';

import type { Track } from '@/core/audio/renderTrack';

import { createCacheFile } from '../files/cache';
import { InsufficientSpaceError, type TrackFile } from './trackFile';

let trackCount = 0;

const writeSegments = (file: File, { segments, byteLength }: Track) => {
  const handle = file.open(FileMode.ReadWrite);
  try {
    for (const { byteOffset, bytes } of segments) {
      handle.offset = byteOffset;
      handle.writeBytes(bytes);
    }
  } finally {
    handle.close();
  }
  if (file.size !== byteLength) {
    throw new Error(`track file has ${file.size} bytes, expected ${byteLength}`);
  }
};

/** Writes only the sounds. The holes between them read as silence. */
export const writeTrack = (track: Track): TrackFile => {
  // The full length is required, since a file system may allocate the holes too.
  if (Paths.availableDiskSpace < track.byteLength) {
    throw new InsufficientSpaceError(track.byteLength, Paths.availableDiskSpace);
  }
  trackCount += 1;
  const file = createCacheFile(`track-${trackCount}.wav`);
  const deleteFile = () => {
    if (file.exists) file.delete();
  };
  try {
    writeSegments(file, track);
  } catch (error) {
    deleteFile();
    throw error;
  }
  return { uri: file.uri, isAvailable: () => file.exists, deleteFile };
};
