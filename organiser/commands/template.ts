import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Command } from 'commander';

export const templateCommand = new Command('template')
  .description('write an empty workbook to start from')
  .argument('<folder>', 'the folder to put Guide.xlsx in')
  .action(async (folder: string) => {
    const { templateWorkbook } = await import('../sheets/template');
    const file = join(folder, 'Guide.xlsx');
    mkdirSync(folder, { recursive: true });
    writeFileSync(file, await templateWorkbook(), { flag: 'wx' });
    console.log(`Wrote ${file}. Its Help sheet says what goes where.`);
  });
