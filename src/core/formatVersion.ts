/** The version of stored documents and backup files. Raising it requires a tested migration. */
export const FORMAT_VERSION = 1;
