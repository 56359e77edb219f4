import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Command } from 'commander';
import { SECOND } from '../src/domain/time';
import { createServer } from './server';
import type { HostFolders } from './server/folders';
import { parsePort } from './server/port';
import { UserError, explainError } from './userError';

interface HostOptions extends HostFolders {
  port: number;
  host: string;
}

/** How long requests under way get to finish when the host is stopped. */
const CLOSING_TIME = 5 * SECOND;

async function serve({ port, host, ...folders }: HostOptions): Promise<void> {
  const server = await createServer(folders, (failure) =>
    console.error(`${new Date().toISOString()} ${failure}`),
  );
  const address = await server.listen({ port, host }).catch((error) => {
    throw error.code === 'EADDRINUSE'
      ? new UserError(`Port ${port} is in use. Choose another with --port.`)
      : error;
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      server.close();
      setTimeout(
        () => server.server.closeAllConnections(),
        CLOSING_TIME,
      ).unref();
    });
  }
  console.log(`Serving ${folders.content} at ${address}`);
  console.log(`Keeping feedback in ${folders.feedback}`);
  if (!existsSync(join(folders.content, 'version.json'))) {
    console.error(
      `${folders.content} has no version.json, so phones will find no guide until one is built there.`,
    );
  }
}

// npm starts a script in the project's root, but paths are the user's own.
process.chdir(process.env.INIT_CWD ?? '.');

const program: Command = new Command('host')
  .description('Serve the published guide, and take visitors’ feedback.')
  .requiredOption('--content <dir>', 'the folder that "guide build" wrote')
  .requiredOption('--feedback <dir>', 'a private folder to keep feedback in')
  .option('--port <n>', 'the port, or 0 for any free one', parsePort, 8080)
  .option('--host <address>', 'the address to listen on', '127.0.0.1')
  .action(serve);

program
  .parseAsync()
  .catch((error: Error) => program.error(explainError(error) ?? error.message));
