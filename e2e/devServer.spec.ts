import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { aBundle } from '../__tests__/support/bundles';
import { expect, test } from './support/test';

/** What `npm run dev` runs, without npm between the test and its signals. */
function runDev(...args: string[]) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/start.ts', ...args],
    {
      // Building the preview has set this for the whole test run.
      env: { ...process.env, NODE_ENV: undefined },
    },
  );
  const ended = Promise.all([text(child.stderr), once(child, 'exit')]).then(
    ([errors, [code]]) => ({ errors, code }),
  );
  return { child, ended };
}

async function whileRunning(args: string[], work: (url: URL) => Promise<void>) {
  const { child, ended } = runDev(...args);
  try {
    const printed = await Promise.race([
      once(child.stdout, 'data').then(String),
      ended.then(({ errors }) => errors),
    ]);
    expect(printed).toContain('http://127.0.0.1:');
    await work(new URL(/http\S+/.exec(printed)![0]));
  } finally {
    child.kill('SIGINT');
  }
  expect(await ended).toEqual({ errors: '', code: 0 });
}

test('it serves the app, and keeps storage for each bundle file', async ({
  page,
  phone,
}, info) => {
  test.slow();
  const file = info.outputPath('small.json');
  writeFileSync(file, JSON.stringify(aBundle()));
  const star = page.getByRole('checkbox', { name: 'Favourite Mulga Ag' });
  let port = '0';
  const visit = (args: string[], check: () => Promise<void>) =>
    whileRunning(['--port', port, ...args], async (url) => {
      port = url.port;
      await page.goto(`${url}exhibitor/mulga-ag`);
      await phone.button('Compass').waitFor();
      await check();
      await page.goto('about:blank');
    });

  await visit(['--bundle', file], async () => {
    await star.click();
    await expect(star).toBeChecked();
  });
  await visit([], () => expect(star).not.toBeChecked());
  await visit(['--bundle', file], () => expect(star).toBeChecked());
});

test('a busy port is explained', async ({ preview }) => {
  const { port } = new URL(preview.url);
  expect(await runDev('--port', port).ended).toEqual({
    errors: `Port ${port} is already in use. Choose another: npm run dev -- --port N\n`,
    code: 1,
  });
});

for (const [file, words] of [
  ['missing.json', /^\S.*missing\.json does not exist\.\n$/],
  ['package.json', /^A phone would reject .*package\.json: .*\n$/],
] as const) {
  test(`--bundle ${file} is explained in one line`, async () => {
    expect(await runDev('--port', '0', '--bundle', file).ended).toEqual({
      errors: expect.stringMatching(words),
      code: 1,
    });
  });
}
