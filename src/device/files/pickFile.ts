import { getDocumentAsync } from 'expo-document-picker';

import { openPickedFile } from './openPickedFile';

/**
 * Returns undefined if the user cancels. Any type can be picked, because Android's file providers
 * often report a JSON file as application/octet-stream.
 */
export const pickFile = async () => {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
  return assets?.[0] && openPickedFile(assets[0]);
};
