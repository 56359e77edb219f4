import { resolve } from 'node:path';
import { InvalidArgumentError, program } from 'commander';
import { explainError } from '../organiser/userError';
import { startLivePreview } from './web/server';

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535) {
    throw new InvalidArgumentError('Give a whole number from 0 to 65535.');
  }
  return Number(text);
}

const { port, bundle } = program
  .name('npm run dev --')
  .description('Runs the app in a browser, on a simulated phone.')
  .option(
    '--port <N>',
    'the port to use; 0 takes any free one',
    parsePort,
    5173,
  )
  .option('--bundle <FILE>', 'a bundle to show in place of the sample event')
  .parse()
  .opts<{ port: number; bundle?: string }>();

try {
  const preview = await startLivePreview({
    port,
    // npm runs scripts from the project's root, wherever it was called from.
    bundleFile:
      bundle === undefined
        ? undefined
        : resolve(process.env.INIT_CWD ?? '', bundle),
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => preview.close().finally(() => process.exit()));
  }
  console.log(`Headland is running at ${preview.url}`);
  console.log(`Showing ${preview.eventName}. Press Ctrl+C to stop.`);
} catch (error) {
  console.error(explainError(error) ?? error);
  process.exit(1);
}
