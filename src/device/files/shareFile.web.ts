import { createObjectUrl } from './cache.web';
import { FILE_TYPES, type SharedFile } from './sharedFile';

export const shareFile = ({ baseName, extension, text }: SharedFile): Promise<void> => {
  const link = document.createElement('a');
  link.href = createObjectUrl(new Blob([text], { type: FILE_TYPES[extension].mimeType }));
  link.download = `${baseName}.${extension}`;
  link.click();
  return Promise.resolve();
};
