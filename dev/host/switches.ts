/** Each switch's positions, with their labels in the preview's panel. */
export const SWITCH_CHOICES = {
  offer: { current: 'Current', newer: 'Newer', invalid: 'Invalid' },
  content: {
    ok: 'Works',
    slow: 'Slow',
    stalled: 'No answer',
    error: 'Fails',
    loginPage: 'Login page',
    cut: 'Half a file',
  },
  mapPack: { ok: 'Works', error: 'Fails' },
  feedback: {
    accept: 'Accept',
    reject: 'Reject',
    stalled: 'No answer',
    loginPage: 'Login page',
    redirect: 'Redirect',
    lostReply: 'Lose reply',
  },
  connection: { up: 'Reachable', down: 'Unreachable' },
} as const;

type Choices = typeof SWITCH_CHOICES;

export type HostSwitches = { [Name in keyof Choices]: keyof Choices[Name] };

export const DEFAULT_SWITCHES: HostSwitches = {
  offer: 'current',
  content: 'ok',
  mapPack: 'ok',
  feedback: 'accept',
  connection: 'up',
};
