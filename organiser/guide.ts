import { Command } from 'commander';
import { buildCommand } from './commands/build';
import { checkCommand } from './commands/check';
import { feedbackCommand } from './commands/feedback';
import { searchCommand } from './commands/search';
import { templateCommand } from './commands/template';
import { explainError } from './userError';

// npm starts a script in the project's root, but paths are the user's own.
process.chdir(process.env.INIT_CWD ?? '.');

// A reader such as `head` may stop listening before the end.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') {
    console.error(explainError(error) ?? error);
    process.exitCode = 1;
  }
  process.exit();
});

new Command('guide')
  .description('Build, check and follow up the visitor guide.')
  .addCommand(templateCommand)
  .addCommand(buildCommand)
  .addCommand(checkCommand)
  .addCommand(searchCommand)
  .addCommand(feedbackCommand)
  .parseAsync()
  .catch((error: unknown) => {
    console.error(explainError(error) ?? error);
    process.exitCode = 1;
  });
