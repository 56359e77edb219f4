import { Command } from 'commander';
import { buildCommand } from './commands/build';
import { checkCommand } from './commands/check';
import { feedbackCommand } from './commands/feedback';
import { searchCommand } from './commands/search';
import { templateCommand } from './commands/template';
import { runCommand } from './runCommand';

runCommand(
  new Command('guide')
    .description('Build, check and follow up the visitor guide.')
    .addCommand(templateCommand)
    .addCommand(buildCommand)
    .addCommand(checkCommand)
    .addCommand(searchCommand)
    .addCommand(feedbackCommand),
);
