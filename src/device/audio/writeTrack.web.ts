import type { Track } from '@/core/audio/renderTrack';

import { createObjectUrl, hasObjectUrl, revokeObjectUrl } from '../files/cache.web';
import type { TrackFile } from './trackFile';

/** Builds one Blob in which every gap is a view on the same zero-filled buffer. */
export const writeTrack = ({ segments }: Track): TrackFile => {
  const gapLengths = segments.map(({ byteOffset }, index) => {
    const previous = segments[index - 1];
    return previous ? byteOffset - previous.byteOffset - previous.bytes.length : 0;
  });
  const zeros = new Uint8Array(Math.max(...gapLengths));
  const parts = segments.flatMap(({ bytes }, index) => [
    zeros.subarray(0, gapLengths[index]),
    bytes,
  ]);
  const uri = createObjectUrl(new Blob(parts, { type: 'audio/wav' }));
  return { uri, isAvailable: () => hasObjectUrl(uri), deleteFile: () => revokeObjectUrl(uri) };
};
