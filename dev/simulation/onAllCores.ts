import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { upTo } from '../sample/grid';
import { HEADINGS, addTo, emptyTally } from './Journal';
import type { Options, Result } from './simulate';

function inChildProcess(options: Options): Promise<Result> {
  return new Promise((resolve, reject) => {
    // MobX as a release build has it, which is also the faster.
    const env = { ...process.env, NODE_ENV: 'production' };
    fork(path.join(__dirname, 'worker.ts'), { env })
      .on('message', (result) => resolve(result as Result))
      .on('close', () =>
        reject(new Error(`The days from seed ${options.seed} crashed`)),
      )
      .send(options);
  });
}

/** Shares out the days. The result does not depend on the number of cores. */
export async function simulateOnAllCores({
  days,
  seed,
}: Options): Promise<Result> {
  const share = Math.ceil(days / availableParallelism());
  const results = await Promise.all(
    upTo(Math.ceil(days / share)).map((index) =>
      inChildProcess({
        seed: seed + index * share,
        days: Math.min(share, days - index * share),
      }),
    ),
  );
  const tally = emptyTally();
  for (const heading of HEADINGS) {
    results
      .flatMap((result) => Object.entries(result.tally[heading]))
      .forEach(([name, times]) => addTo(tally[heading], name, times));
  }
  return { ...(results.find(({ failure }) => failure) ?? results[0]), tally };
}
