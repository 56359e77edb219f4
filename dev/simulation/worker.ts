import { simulate, type Options } from './simulate';

process.once('message', async (options: Options) => {
  process.send?.(await simulate(options));
});
