import { feedbackFormSchema } from '../../src/domain/feedback';
import { DAY, HOUR, MINUTE, SECOND } from '../../src/domain/time';
import { idsOf, launchStores, type TestStores } from './support';

const itemOf = (app: TestStores) => app.root.outbox.items[0];

async function launchOffline() {
  const app = await launchStores();
  await app.set({ online: false });
  return app;
}

async function launchRefused() {
  const app = await launchStores();
  app.host.failures.feedback = 'refused';
  return { app, id: await app.submit() };
}

describe('sending', () => {
  test('waits offline at no cost, then goes oldest first', async () => {
    const app = await launchOffline();
    const first = await app.submit();
    await app.advance(HOUR);
    const second = await app.submit();
    await app.restart();
    expect(itemOf(app)).toMatchObject({ status: 'queued', attempts: 0 });
    await app.set({ online: true });
    expect(idsOf(app.host.received)).toEqual([first, second]);
    expect(itemOf(app)).toMatchObject({
      id: second,
      status: 'sent',
      sentAt: '2027-09-21T01:40:00.000Z',
    });
  });

  test('backs off 1, 5, 15 and 15 minutes, across restarts, then fails', async () => {
    const { app } = await launchRefused();
    for (const [index, minutes] of [1, 5, 15, 15].entries()) {
      await app.advance(minutes * MINUTE - SECOND);
      await app.restart();
      expect(app.requestsFor('feedback')).toBe(index + 1);
      await app.advance(SECOND);
      expect(itemOf(app).attempts).toBe(index + 2);
    }
    await app.leaveAndReturn(DAY);
    expect(itemOf(app).status).toBe('failed');
    expect(app.requestsFor('feedback')).toBe(5);
  });

  test('Retry starts a fresh five attempts', async () => {
    const { app, id } = await launchRefused();
    await app.advance(HOUR);
    await Promise.all([app.root.outbox.retry(id), app.root.outbox.retry(id)]);
    expect(itemOf(app)).toMatchObject({ status: 'queued', attempts: 1 });
    await app.advance(HOUR);
    expect(app.requestsFor('feedback')).toBe(10);
  });

  test('rests in the background, and resumes on return', async () => {
    const { app } = await launchRefused();
    app.host.failures = {};
    await app.set({ foreground: false });
    await app.advance(HOUR);
    expect(itemOf(app).status).toBe('queued');
    await app.set({ foreground: true });
    expect(itemOf(app).status).toBe('sent');
  });

  test('is not put off by a clock that is set back', async () => {
    const { app } = await launchRefused();
    app.host.failures = {};
    app.phone.clock.setTo(app.phone.clock.now() - DAY);
    await app.advance(MINUTE);
    expect(itemOf(app).status).toBe('sent');
  });

  test('repeats, under the same id, a post that a kill cut off', async () => {
    const app = await launchStores();
    const release = app.host.hold('feedback');
    const id = await app.submit();
    expect(itemOf(app).status).toBe('sending');
    app.phone.kill();
    release();
    await app.restart();
    expect(itemOf(app)).toMatchObject({ status: 'sent', attempts: 0 });
    expect(app.requestsFor('feedback')).toBe(2);
    expect(idsOf(app.host.received)).toEqual([id]);
  });

  test('carries on when the disk is full', async () => {
    const app = await launchOffline();
    await app.submit();
    await app.set({ diskFull: true, online: true });
    await app.advance(HOUR);
    expect(itemOf(app).status).toBe('sent');
    expect(app.requestsFor('feedback')).toBe(1);
  });
});

describe.each(['online', 'foreground'])('losing %s mid-post', (condition) => {
  async function interrupt(failure: 'timeout' | 'refused') {
    const app = await launchStores();
    app.host.failures.feedback = failure;
    const release = app.host.hold('feedback');
    await app.submit();
    await app.set({ [condition]: false });
    await app.set({ [condition]: true });
    app.host.hold('feedback');
    release();
    await app.advance();
    return itemOf(app);
  }

  test('costs no attempt, even if it is back before the post fails', async () => {
    const item = await interrupt('timeout');
    expect(item).toMatchObject({ status: 'sending', attempts: 0 });
  });

  test('does not excuse a refusal', async () => {
    const item = await interrupt('refused');
    expect(item).toMatchObject({ status: 'queued', attempts: 1 });
  });
});

describe('deleting', () => {
  test('wins over a connection that returns at that moment', async () => {
    const app = await launchOffline();
    const removed = app.root.outbox.remove(await app.submit());
    await app.set({ online: true });
    expect(await removed).toBe(true);
    await app.restart();
    expect(app.root.outbox.items).toEqual([]);
    expect(app.requestsFor('feedback')).toBe(0);
  });

  test('is refused for an item that is sending or sent', async () => {
    const app = await launchStores();
    const release = app.host.hold('feedback');
    const id = await app.submit();
    expect(await app.root.outbox.remove(id)).toBe(false);
    release();
    await app.advance();
    expect(await app.root.outbox.remove(id)).toBe(false);
    expect(itemOf(app).status).toBe('sent');
  });
});

describe('a draft', () => {
  function write({ root: { drafts } }: TestStores) {
    const blank = drafts.open('mulga-ag');
    const fields = { ...blank.fields, message: 'Very helpful about balers.' };
    const form = feedbackFormSchema.parse(fields);
    const { id } = blank;
    drafts.keep(id, fields);
    return { id, fields, submit: () => drafts.submit(id, form) };
  }

  test('survives a restart, for its own exhibitor alone', async () => {
    const app = await launchOffline();
    const { id, fields } = write(app);
    await app.advance();
    await app.restart();
    expect(app.root.drafts.open('mulga-ag')).toMatchObject({ id, fields });
    expect(app.root.drafts.open('acacia-fencing').fields.message).toBe('');
  });

  test('submitted twice makes one item and one post', async () => {
    const app = await launchStores();
    const { id, submit } = write(app);
    expect(await Promise.all([submit(), submit()])).toEqual([true, true]);
    await app.advance();
    await app.restart();
    expect(app.root.outbox.items).toMatchObject([
      { id, status: 'sent', exhibitorName: 'Mulga Ag' },
    ]);
    expect(app.requestsFor('feedback')).toBe(1);
  });

  test('is not offered again while it is being submitted', async () => {
    const app = await launchStores();
    const { id, submit } = write(app);
    submit();
    expect(app.root.drafts.open(null).id).not.toBe(id);
  });

  test('stays when it cannot be submitted', async () => {
    const app = await launchStores();
    await app.set({ diskFull: true });
    const { fields, submit } = write(app);
    expect(await submit()).toBe(false);
    expect(app.failedSaves.at(-1)).toBe('feedback');
    expect(app.root.outbox.items).toEqual([]);
    expect(app.root.drafts.open(null).fields).toEqual(fields);
  });

  test('does not outlive its submission, even by a kill', async () => {
    const app = await launchOffline();
    app.killAfterWrites(2);
    const { id, submit } = write(app);
    submit();
    await app.advance();
    await app.restart();
    expect(await app.root.outbox.remove(id)).toBe(true);
    expect(app.root.drafts.open(null).id).not.toBe(id);
  });
});
