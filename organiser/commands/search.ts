import { createInterface } from 'node:readline';
import { Command } from 'commander';
import { Guide } from '../../src/domain/Guide';
import type { Entry } from '../../src/domain/search/Entry';
import { SearchIndex } from '../../src/domain/search/SearchIndex';
import { loadBundleFile } from '../bundleFile';

function idsOf(entries: readonly Entry[] = []): string[] {
  return entries.map(({ listing }) => listing.record.id);
}

export const searchCommand = new Command('search')
  .description(
    'print what visitors will find for each line of standard input, as JSON',
  )
  .argument('<file>', 'a bundle file')
  .action(async (file: string) => {
    const index = new SearchIndex(new Guide(loadBundleFile(file).content));
    if (process.stdin.isTTY) {
      console.error('Type a query and press Enter. Press Ctrl+C to finish.');
    }
    const input = process.stdin;
    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
      const query = line.replace(/^\ufeff/, '');
      const results = index.search(query);
      console.log(
        JSON.stringify({
          query,
          exhibitors: idsOf(results?.exhibitor),
          activities: idsOf(results?.activity),
          facilities: idsOf(results?.facility),
        }),
      );
    }
  });
