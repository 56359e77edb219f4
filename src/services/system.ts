export type Unsubscribe = () => void;

export interface Clock {
  /** Epoch milliseconds. May jump either way when the phone's clock is set. */
  now(): number;
  /** Runs `task` once. Timers do not run while the app is in the background. */
  after(milliseconds: number, task: () => void): Unsubscribe;
}

/** A yes-or-no fact about the phone that changes from time to time. */
export interface Signal {
  current(): boolean;
  /** Reports later values, and may repeat one. */
  watch(listener: (value: boolean) => void): Unsubscribe;
}

/** The device's own log. Nothing that the visitor typed goes into it. */
export interface Log {
  warn(message: string, cause?: unknown): void;
}

/** Links that open the app, each given as a path such as `exhibitor/17`. */
export interface IncomingLinks {
  /** The link that launched the app, if one did. */
  initial(): Promise<string | null>;
  watch(listener: (path: string) => void): Unsubscribe;
}

export interface Device {
  /** Opens the system share sheet. Dismissing it is not an error. */
  shareText(title: string, text: string): Promise<void>;
  /** Hands a web or `tel:` address to another app; rejects if none takes it. */
  openAddress(address: string): Promise<void>;
  buzz(): void;
  keepAwake(on: boolean): void;
  hideSplash(): void;
}
