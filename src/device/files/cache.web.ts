const objectUrls = new Set<string>();

/** A browser's cached files are Blobs behind object URLs. */
export const createObjectUrl = (blob: Blob): string => {
  const url = URL.createObjectURL(blob);
  objectUrls.add(url);
  return url;
};

export const hasObjectUrl = (url: string): boolean => objectUrls.has(url);

export const revokeObjectUrl = (url: string): void => {
  URL.revokeObjectURL(url);
  objectUrls.delete(url);
};

export const clearCache = (): void => objectUrls.forEach(revokeObjectUrl);
