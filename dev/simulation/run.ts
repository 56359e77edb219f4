import { Command, InvalidArgumentError } from 'commander';
import { machineLabel, printTable } from '../../bench/support/table';
import { HEADINGS } from './Journal';
import { simulateOnAllCores } from './onAllCores';
import { STEPS_PER_DAY } from './simulate';

function wholeNumber(text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) {
    throw new InvalidArgumentError('Give a whole number from 1 to 999999999.');
  }
  return Number(text);
}

async function run(options: { days: number; seed: number }): Promise<void> {
  const { days } = options;
  const { tally, failure, trace } = await simulateOnAllCores(options);
  if (failure || days === 1) {
    console.log(`${trace.join('\n')}\n`);
  }
  if (failure) {
    const { reason, seed } = failure;
    console.error(`Broken: ${reason}`);
    console.error(`Replay: npm run -s simulate -- --days 1 --seed ${seed}`);
    process.exitCode = 1;
    return;
  }
  HEADINGS.forEach((heading) =>
    printTable([heading, 'Times'], Object.entries(tally[heading]).sort()),
  );
  printTable(
    ['Days', 'Steps', 'Invariants broken', 'Seconds', 'Machine'],
    [[days, days * STEPS_PER_DAY, 0, process.uptime(), machineLabel()]],
  );
}

new Command('npm run -s simulate --')
  .description('Drives the stores through random days of faults.')
  .option(
    '--days <count>',
    'how many; one prints its trace',
    wholeNumber,
    10_000,
  )
  .option('--seed <number>', 'the seed of the first day', wholeNumber, 1)
  .action(run)
  .parseAsync();
