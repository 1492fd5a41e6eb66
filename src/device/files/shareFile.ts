import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createCacheFile } from './cache';
import { FILE_TYPES, type SharedFile } from './sharedFile';

/**
 * Opens the share sheet. Plain text goes as a message. A file stays in the cache until the next
 * launch, because on Android the receiving app may read it after this resolves.
 */
export const shareFile = async ({ baseName, extension, text }: SharedFile): Promise<void> => {
  if (extension === 'txt') {
    await Share.share({ message: text });
    return;
  }
  const file = createCacheFile(`${baseName}.${extension}`);
  // Bytes, because a native string conversion may drop a leading byte order mark.
  file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, FILE_TYPES[extension]);
};
