import { serializeBackup } from '@/core/backup/backupFile';
import { mkdirSync, writeFileSync } from 'node:fs';

import { createSampleData } from './sampleData';

const OUTPUT_PATH = 'output/sample-backup.json';

mkdirSync('output', { recursive: true });
writeFileSync(OUTPUT_PATH, serializeBackup(createSampleData(), new Date()));
console.log(`Wrote ${OUTPUT_PATH}. Load it with Profile > Restore from a backup.`);
