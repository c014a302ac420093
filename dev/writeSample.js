// `npm run sample`: a backup of a made-up club, to open with Settings > Restore.
import { mkdir, writeFile } from 'node:fs/promises';
import { dateOf } from '@/lib/time/calendar';
import { sampleClub } from './sampleData.js';

const path = '.cache/sample-backup.json';
const { device } = await sampleClub(dateOf(new Date()));
await mkdir('.cache', { recursive: true });
await writeFile(path, (await device.backup.create()).content);
console.log(`Open ${path} with Settings > Restore.`);
