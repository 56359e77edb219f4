import { resolve } from 'node:path';
import { program } from 'commander';
import { loadBundleFile } from '../../organiser/bundleFile';
import { SAMPLE_FILES } from './files';
import { writeOfficeFolder } from './workbook';

program
  .description('Write the sample event as a workbook and a KML site plan.')
  .argument('<folder>')
  .action(async (folder: string) => {
    const path = resolve(process.env.INIT_CWD ?? '.', folder);
    await writeOfficeFolder(path, loadBundleFile(SAMPLE_FILES.v3));
    console.log(`Wrote the sample event to ${folder}.`);
  })
  .parseAsync();
