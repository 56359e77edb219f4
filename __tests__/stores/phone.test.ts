import { autorun } from 'mobx';
import { HOUR, MINUTE, SECOND } from '../../src/domain/time';
import { aBundle, eventTime } from '../support/bundles';
import { idsOf, installStores, launchStores } from './support';

test('the clock ticks on the minute, only while in front', async () => {
  const app = await launchStores({ now: eventTime('10:40') + 45 * SECOND });
  const ticks: number[] = [];
  autorun(() => ticks.push(app.root.clock.now));
  await app.advance(75 * SECOND);
  expect(ticks.slice(1)).toEqual([eventTime('10:41'), eventTime('10:42')]);
  await app.set({ foreground: false });
  ticks.length = 0;
  await app.advance(HOUR);
  await app.set({ foreground: true });
  expect(ticks).toEqual([eventTime('11:42')]);
});

describe('a link', () => {
  test.each(['link', 'notification'])('from a %s waits', async (cause) => {
    const app = await installStores({ conditions: { online: false } });
    await app.restart({ [cause]: 'activity/dog-trials' });
    await app.set({ online: true });
    expect(app.root.links.waiting).toEqual({
      target: { kind: 'activity', id: 'dog-trials' },
    });
  });

  test('that names nothing is kept, unless it is empty', async () => {
    const { root, phone } = await launchStores();
    phone.openLink('');
    expect(root.links.waiting).toBeNull();
    phone.openLink('tractor/17');
    expect(root.links.waiting).toEqual({ target: null });
  });
});

test('a damaged setting falls back alone', async () => {
  const app = await launchStores();
  await app.root.settings.update({ theme: 'dark', textScale: 1.5 });
  await app.root.services.keyValues.set('textScale', '{1.');
  await app.restart();
  const { theme, textScale } = app.root.settings.values;
  expect([theme, textScale]).toEqual(['dark', 1]);
});

describe('a notice', () => {
  const notice = {
    id: 'gate',
    title: 'Gate 2 is closed',
    body: '',
    publishedAt: '2027-09-21T08:00:00+10:00',
    expiresAt: '2027-09-21T11:00:00+10:00',
  };
  const bundle = aBundle({ notices: [notice] });

  test('stays read, until it is published again', async () => {
    const app = await launchStores({ bundle });
    await app.root.notices.markAllRead();
    await app.restart();
    expect(app.root.notices.unread).toEqual([]);
    const again = { ...notice, publishedAt: '2027-09-21T10:00:00+10:00' };
    await app.updateTo({ version: 4, notices: [again] });
    expect(idsOf(app.root.notices.unread)).toEqual(['gate']);
  });

  test('leaves when it expires, and redraws nothing before then', async () => {
    const app = await launchStores({ bundle });
    const seen: string[][] = [];
    autorun(() => seen.push(idsOf(app.root.notices.current)));
    await app.advance(20 * MINUTE);
    expect(seen).toEqual([['gate'], []]);
  });
});
