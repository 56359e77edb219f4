import { join } from 'node:path';

/** The sample event as `npm run sample` writes it. */
export const SAMPLE_FILES = {
  v3: join(__dirname, 'kurrajong-v3.json'),
  v4: join(__dirname, 'kurrajong-v4.json'),
};
