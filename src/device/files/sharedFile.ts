export const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
};

export interface SharedFile {
  baseName: string;
  extension: keyof typeof FILE_TYPES;
  text: string;
}
