import { resolve } from 'node:path';
import { program } from 'commander';
import { parsePort } from '../organiser/server/port';
import { explainError } from '../organiser/userError';
import { startLivePreview } from './web/server';

async function start(options: {
  port: number;
  bundle?: string;
}): Promise<void> {
  const preview = await startLivePreview(options.port, {
    bundleFile: options.bundle,
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => preview.close().finally(() => process.exit()));
  }
  console.log(`Headland is running at ${preview.url}`);
  console.log(`Showing ${preview.eventName}. Press Ctrl+C to stop.`);
}

/** npm runs a script from the project's root, wherever it was called from. */
function fromCaller(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

program
  .name('npm run dev --')
  .description('Runs the app in a browser, on a simulated phone.')
  .option('--port <n>', 'the port, or 0 for any free one', parsePort, 5173)
  .option(
    '--bundle <file>',
    'an event to show in place of the sample',
    fromCaller,
  )
  .action(start)
  .parseAsync()
  .catch((error) => {
    console.error(explainError(error) ?? error);
    process.exit(1);
  });
