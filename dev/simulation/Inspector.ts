import type { GuideContent } from '../../src/domain/bundle/schema';
import { editions } from './editions';
import { insist } from './invariants';
import { readStored, readStoredGuide, type Stored } from './records';
import type { Screens } from './Screens';
import type { World } from './World';

/** Returns the edition's place in the order of publishing. */
function checkWhole(content: GuideContent, sitePlan: string | null): number {
  const { version } = content;
  const index = editions().findIndex((it) => it.version === version);
  const whole = editions()[index]?.whole;
  insist(
    whole?.content === JSON.stringify(content),
    'whole',
    `${version} is not a valid edition as it was published`,
  );
  insist(
    sitePlan === null || whole?.sitePlan === sitePlan,
    'whole',
    `${version} does not have its own site plan`,
  );
  return index;
}

/** Checks the invariants on the database, on the screens and at the host. */
export class Inspector {
  private stored: Stored = { records: new Map(), outbox: [] };
  private editionIndex = -1;
  private readonly eventKeys = new Map<string, number>();
  private lastShown: unknown[] = [];

  constructor(private readonly world: World) {}

  async inspect(): Promise<void> {
    const { ledger, screens } = this.world;
    await this.readWhatWasWritten();
    if (screens?.root.startup.phase === 'ready') {
      this.checkScreens(screens);
    }
    ledger.check('in the database', this.stored.records);
    this.checkFeedback(this.stored.outbox);
    if (!screens) {
      ledger.restartFrom(this.stored.records);
    }
  }

  /** Once all is quiet, the screens must show what is stored and no more. */
  async inspectAtRest(): Promise<void> {
    await this.inspect();
    this.world.ledger.restartFrom(this.stored.records);
    await this.inspect();
  }

  private async readWhatWasWritten(): Promise<void> {
    const statements = this.world.disk.written.splice(0);
    if (statements.length > 0) {
      const database = await this.world.openDatabase();
      this.stored = await readStored(database);
      if (statements.some(([sql]) => sql.includes('documents'))) {
        this.checkStoredGuide(await readStoredGuide(database));
      }
    }
  }

  private checkScreens(screens: Screens): void {
    const { disk, ledger, phone } = this.world;
    const { root, shown, failedSaves, leaveMap } = screens;
    insist(
      failedSaves === disk.refusedSaves,
      'shown',
      `${disk.refusedSaves} were refused and ${failedSaves} shown`,
    );
    insist(
      !leaveMap || !phone.seen.mapConnected,
      'quietMap',
      'Mapbox is connected',
    );
    this.checkShownGuide(screens);
    ledger.check('on screen', shown.records, shown.covers);
    this.checkFeedback(root.outbox.items);
  }

  private checkShownGuide({ root, sitePlan }: Screens): void {
    const guide = root.guide.current;
    const [lastGuide, lastPlan] = this.lastShown;
    insist(guide, 'whole', 'the app is open without one');
    if (guide !== lastGuide || sitePlan !== lastPlan) {
      checkWhole(guide.content, sitePlan && JSON.stringify(sitePlan));
      this.lastShown = [guide, sitePlan];
    }
    const stored = editions()[this.editionIndex]?.version;
    insist(
      root.guide.version === stored,
      'whole',
      `${root.guide.version} is on screen, but ${stored} is stored`,
    );
  }

  private checkStoredGuide([guide, sitePlan]: string[]): void {
    if (!guide && this.editionIndex < 0) {
      return;
    }
    insist(
      guide.endsWith('}'),
      'whole',
      'the stored guide is gone or cut short',
    );
    const { content, eventKey } = JSON.parse(guide);
    const index = checkWhole(content, sitePlan);
    insist(
      index >= this.editionIndex,
      'whole',
      `it went back to ${content.version}`,
    );
    this.editionIndex = index;
    if (content.event) {
      this.checkEventKey(content.event.id, eventKey);
    }
  }

  private checkEventKey(eventId: string, eventKey: number): void {
    this.eventKeys.forEach((key, id) =>
      insist(
        (id === eventId) === (key === eventKey),
        'ownEvent',
        `${eventId} is filed under ${eventKey}, and ${id} was under ${key}`,
      ),
    );
    this.eventKeys.set(eventId, eventKey);
  }

  private checkFeedback(items: Stored['outbox']): void {
    for (const { id, status, message } of items) {
      const copies = this.world.host.feedback.filter((it) => it.id === id);
      insist(copies.length <= 1, 'sent', `the host has ${id} more than once`);
      insist(
        status !== 'sent' || copies[0]?.message === message,
        'sent',
        `the host does not have "${message}"`,
      );
    }
  }
}
