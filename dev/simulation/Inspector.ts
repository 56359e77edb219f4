import type { GuideContent } from '../../src/domain/bundle/schema';
import type { Feedback } from '../../src/domain/feedback';
import { editions } from './editions';
import { Breach } from './Journal';
import { NOTHING_STORED, type Stored } from './records';
import type { Screens } from './Screens';
import type { World } from './World';

const WHOLE = 'The guide is one whole version';
const OWN_EVENT = 'Marks stay with their event';
const SENT = '"Sent" means that the host has it, once';
const SHOWN = 'A failed save is shown';
const MAP = 'A map on screen never calls out';

export function insist(
  holds: unknown,
  invariant: string,
  evidence: string,
): asserts holds {
  if (!holds) {
    throw new Breach(invariant, evidence);
  }
}

/** Returns the edition's place in the order of publishing. */
function checkWhole(content: GuideContent, sitePlan: string | null): number {
  const { version } = content;
  const index = editions().findIndex((it) => it.version === version);
  const whole = editions()[index]?.whole;
  insist(
    whole?.content === JSON.stringify(content),
    WHOLE,
    `${version} is not a valid edition as it was published`,
  );
  insist(
    sitePlan === null || whole?.sitePlan === sitePlan,
    WHOLE,
    `${version} does not have its own site plan`,
  );
  return index;
}

/** Checks the invariants on the database, on the screens and at the host. */
export class Inspector {
  private stored = NOTHING_STORED;
  private writes = 0;
  private editionIndex = -1;
  private readonly eventKeys = new Map<string, number>();
  private lastShown: unknown[] = [];

  constructor(private readonly world: World) {}

  async inspect(): Promise<void> {
    const { ledger, phone, screens } = this.world;
    if (phone.seen.writes !== this.writes) {
      const stored = await this.world.readStored();
      this.checkStoredGuide(stored);
      this.stored = stored;
      this.writes = phone.seen.writes;
    }
    if (screens?.root.startup.phase === 'ready') {
      this.checkScreens(screens);
    }
    ledger.check('in the database', this.stored.records);
    this.checkFeedback(this.stored.outbox);
    if (!screens) {
      ledger.restartFrom(this.stored.records);
    }
  }

  private checkScreens(screens: Screens): void {
    const { disk, ledger, phone } = this.world;
    const { root, shown, failedSaves, leaveMap } = screens;
    insist(
      failedSaves === disk.refusedSaves,
      SHOWN,
      `${disk.refusedSaves} were refused and ${failedSaves} shown`,
    );
    insist(!leaveMap || !phone.seen.mapConnected, MAP, 'Mapbox is connected');
    this.checkShownGuide(screens);
    ledger.check('on screen', shown.records, shown.covers);
    this.checkFeedback(root.outbox.items);
  }

  private checkShownGuide({ root, sitePlan }: Screens): void {
    const guide = root.guide.current;
    const [lastGuide, lastPlan] = this.lastShown;
    insist(guide, WHOLE, 'the app is open without one');
    if (guide !== lastGuide || sitePlan !== lastPlan) {
      checkWhole(guide.content, sitePlan && JSON.stringify(sitePlan));
      this.lastShown = [guide, sitePlan];
    }
    const stored = editions()[this.editionIndex]?.version;
    insist(
      root.guide.version === stored,
      WHOLE,
      `${root.guide.version} is on screen, but ${stored} is stored`,
    );
  }

  private checkStoredGuide({ guide, sitePlan }: Stored): void {
    if (guide === this.stored.guide && sitePlan === this.stored.sitePlan) {
      return;
    }
    insist(guide.endsWith('}'), WHOLE, 'the stored guide is gone or cut short');
    const { content, eventKey } = JSON.parse(guide);
    const index = checkWhole(content, sitePlan);
    insist(
      index > this.editionIndex,
      WHOLE,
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
        OWN_EVENT,
        `${eventId} is filed under ${eventKey}, and ${id} was under ${key}`,
      ),
    );
    this.eventKeys.set(eventId, eventKey);
  }

  private checkFeedback(items: Feedback[]): void {
    for (const { id, status, message } of items) {
      const copies = this.world.host.feedback.filter((it) => it.id === id);
      insist(copies.length <= 1, SENT, `the host has ${id} more than once`);
      insist(
        status !== 'sent' || copies[0]?.message === message,
        SENT,
        `the host does not have "${message}"`,
      );
    }
  }
}
