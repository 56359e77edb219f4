import { SECOND } from '../../src/domain/time';
import type { Dice } from '../sample/Dice';
import type { SimulatedPhone } from '../standins/SimulatedPhone';
import type { Answer, EventHost } from './EventHost';
import type { Journal } from './Journal';

export const HOST_URL = 'https://guide.example.com';

interface Reply extends Answer {
  url: string;
  contentType: string;
}

/** What comes back: a reply, a broken connection, or nothing ever. */
export type Ending = Reply | 'error' | 'silence';

const LOGIN_PAGE = {
  status: 200,
  contentType: 'text/html',
  text: '<!doctype html><title>Showground Wi-Fi</title><form>Sign in</form>',
};

/** `ask` hands the request to the host, so without it the host hears nothing. */
const FAULTS: Record<string, (ask: () => Reply, url: string) => Ending> = {
  'Request lost': () => 'silence',
  'Reply lost': (ask) => ask() && 'silence',
  'Reply cut off': (ask) => ask() && 'error',
  'Reply truncated, with no error': (ask) => {
    const reply = ask();
    return { ...reply, text: reply.text.slice(0, reply.text.length / 2) };
  },
  'Wi-Fi login page in place of the reply': (_, url) => ({
    ...LOGIN_PAGE,
    url,
  }),
  'Redirect to a Wi-Fi login that answers in JSON': () => ({
    status: 200,
    url: 'https://wifi.example.net/login',
    contentType: 'application/json',
    text: '{"captive":true}',
  }),
  'Host answered 503': (_, url) => ({
    status: 503,
    url,
    contentType: 'text/plain',
    text: 'Busy',
  }),
};

/** Everything between the phone's XMLHttpRequest and the host. */
export class Network {
  /** The chance that a request goes wrong, even on a live connection. */
  faultPercent = 0;
  private drops = 0;

  constructor(
    private readonly phone: SimulatedPhone,
    private readonly host: EventHost,
    private readonly dice: Dice,
    private readonly journal: Journal,
  ) {
    phone.conditions.watch(({ online }) => online === false && this.drops++);
  }

  async exchange(url: string, body?: string): Promise<Ending> {
    const { dice, journal } = this;
    const file = new URL(url).pathname.slice(1);
    if (!this.phone.conditions.value.online || !(await this.travel(file))) {
      return 'error';
    }
    const ask = (): Reply => {
      const answer = this.host.answer(file, body);
      journal.note(`The host answers ${answer.status} to ${file}`);
      return { ...answer, url, contentType: 'application/json' };
    };
    const fault =
      dice.chance(this.faultPercent) && dice.pick(Object.keys(FAULTS));
    const ending = fault ? FAULTS[fault](ask, url) : ask();
    if (fault) {
      journal.count('Fault', fault, file);
    }
    return (await this.travel(file)) ? ending : 'error';
  }

  /** One way. Resolves to whether the connection lasted. */
  private async travel(file: string): Promise<boolean> {
    const { drops } = this;
    const time = this.dice.between(20, 3 * SECOND);
    await new Promise<void>((resolve) => this.phone.clock.after(time, resolve));
    if (this.drops > drops) {
      this.journal.count('Fault', 'Connection dropped under a request', file);
    }
    return this.drops === drops;
  }
}
