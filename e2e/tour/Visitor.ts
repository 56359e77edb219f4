import type { Page } from '@playwright/test';
import type { Panel } from '../support/Panel';
import type { Phone } from '../support/Phone';

const CONTROLS = ['button', 'tab', 'radio', 'checkbox'] as const;

/** The ways in which the tour is seen. */
export const VIEWS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  large: { colorScheme: 'light', viewport: { width: 320, height: 640 } },
} as const;

export type View = keyof typeof VIEWS;

/** Walks through the app, and calls `stop` at each screen or state on the way. */
export class Visitor {
  constructor(
    readonly page: Page,
    readonly phone: Phone,
    readonly panel: Panel,
    private readonly view: View = 'light',
    private readonly onStop?: (name: string) => Promise<void>,
  ) {}

  async arrive() {
    await this.phone.launch();
    if (this.view === 'large') {
      await this.tap('More', /^Settings/, 'Largest', 'Back', 'Exhibitors');
    }
  }

  /** Taps each control in turn, by its whole name or by a pattern. */
  async tap(...names: (string | RegExp)[]) {
    for (const name of names) {
      await CONTROLS.map((role) =>
        this.page.getByRole(role, { name, exact: true }),
      )
        .reduce((a, b) => a.or(b))
        .last()
        .click();
    }
  }

  type(label: string, text: string) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea'))
      .last()
      .fill(text);
  }

  async star(...links: string[]) {
    for (const link of links) {
      await this.phone.openLink(link);
      await this.phone.button('Compass').waitFor();
      const star = this.page
        .getByRole('checkbox', { name: /^Favourite/ })
        .first();
      await star.click();
      await star.and(this.page.locator('[aria-checked=true]')).waitFor();
      await this.tap('Back');
    }
  }

  /** `sign` is text that shows that the screen has reached the state. */
  async stop(name: string, sign: string | RegExp) {
    await this.phone.text(sign).first().waitFor();
    await this.onStop?.(name);
  }
}
