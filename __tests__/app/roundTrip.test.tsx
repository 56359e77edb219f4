import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import { createHttpServices } from '../../adapters/http';
import { NodeXhr } from '../../dev/host/NodeXhr';
import { feedbackCommand } from '../../organiser/commands/feedback';
import { createServer } from '../../organiser/server';
import { EVENT, Office, workbook } from '../organiser/office';
import { launchApp } from '../support/app';

const guideWith = async (...exhibitors) => ({
  'Event.csv': null,
  'Exhibitors.csv': null,
  'Guide.xlsx': await workbook({
    Event: EVENT,
    Exhibitors: [['Company', 'Stand'], ...exhibitors],
    Activities: [
      ['Title', 'Day', 'Start', 'Location', 'Host'],
      ['Scone judging', 'Wed', '2-3pm', '', exhibitors.at(-1)[0]],
    ],
  }),
});

/** Lets the real sockets work until the text is on screen. */
async function waitToSee(app, text) {
  for (let turn = 0; turn < 150 && !screen.queryByText(text); turn++) {
    await app.run(() => pause(100));
  }
  expect(screen.getByText(text)).toBeVisible();
}

let server;
afterEach(() => server.close());

test('a workbook reaches a visitor, and their feedback reaches a spreadsheet', async () => {
  const message = '=Best scones, "by far"';
  const office = new Office(await guideWith(['Drovers Café', 'A1']));
  const [feedback, csv] = ['feedback', 'feedback.csv'].map((it) =>
    join(office.root, it),
  );
  office.build();
  server = await createServer({ content: office.out, feedback }, console.error);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  const app = await launchApp({
    clients: createHttpServices(url, { Xhr: NodeXhr }),
  });
  await waitToSee(app, 'Drovers Café');
  await app.set({ online: false });
  await app.tap('Favourite Drovers Café');
  await app.tap('Drovers Café');
  expect(screen.getByText('Scone judging')).toBeVisible();
  await app.tap('Send feedback about this exhibitor');
  await app.type('Message', message);
  await app.tap('Submit');
  await app.set({ online: true });
  await waitToSee(app, 'Sent');

  // The café gains an apostrophe and moves; a newcomer takes its row and site.
  const { version } = office
    .save(await guideWith(['Acacia Fencing', 'A1'], ['Drover’s Café', 'B7']))
    .build();
  await app.restart();
  await waitToSee(app, 'Acacia Fencing');
  expect(screen.getByLabelText('Favourite Drover’s Café')).toBeChecked();
  expect(screen.getByLabelText('Favourite Acacia Fencing')).not.toBeChecked();

  const bundle = join(office.out, `bundle-${version}.json`);
  feedbackCommand.parse([feedback, '--bundle', bundle, '--out', csv], {
    from: 'user',
  });
  const rows = Papa.parse(readFileSync(csv, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  expect(rows.data).toMatchObject([
    { Exhibitor: 'Drover’s Café', Message: `'${message}` },
  ]);
});
