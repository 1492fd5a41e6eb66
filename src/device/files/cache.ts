import { Directory, File, Paths } from 'expo-file-system';

const CACHE_DIRECTORY_NAME = 'chalklap';
/** Where expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export const createCacheFile = (fileName: string): File => {
  const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.create({ overwrite: true });
  return file;
};

/** Deletes every track, export and picked backup. */
export const clearCache = (): void => {
  for (const name of [CACHE_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
};
