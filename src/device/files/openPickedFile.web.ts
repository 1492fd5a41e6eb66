import type { DocumentPickerAsset } from 'expo-document-picker';

export const openPickedFile = (asset: DocumentPickerAsset): Blob | undefined => asset.file;
