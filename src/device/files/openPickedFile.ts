import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const openPickedFile = (
  asset: DocumentPickerAsset,
): Pick<Blob, 'size' | 'text'> | undefined => new File(asset.uri);
