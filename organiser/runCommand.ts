import type { Command } from 'commander';
import { explainError } from './userError';

function reportError(error: unknown): void {
  console.error(explainError(error) ?? error);
  process.exitCode = 1;
}

/** Runs `command` on `process.argv`, and prints user errors without a stack trace. */
export function runCommand(command: Command): void {
  // npm sets the working directory to the project root. Relative path arguments
  // must resolve against the directory where npm was invoked.
  process.chdir(process.env.INIT_CWD ?? '.');
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    // EPIPE is expected when a consumer such as `head` closes the pipe early.
    if (error.code !== 'EPIPE') {
      reportError(error);
    }
    process.exit();
  });
  command.parseAsync().catch(reportError);
}
