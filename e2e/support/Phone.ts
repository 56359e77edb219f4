import type { Page } from '@playwright/test';
import type { Conditions } from '../../dev/standins/conditions';

/** The simulated phone in the page, reached without going through the panel. */
export class Phone {
  constructor(private readonly page: Page) {}

  /** Opens the preview and waits out any first download. */
  async launch() {
    await this.page.goto('/');
    await this.tab('Exhibitors').waitFor();
  }

  tab(name: 'Exhibitors' | 'Map' | 'Schedule' | 'More') {
    return this.page.getByRole('tab', { name });
  }

  /** A button by its whole name, or by a pattern. */
  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Whole text, or a pattern, leaving out the screens that are covered. */
  text(text: string | RegExp) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  /** Those of `names` that are shown as whole texts, from top to bottom. */
  async namesOnScreen(names: string[]) {
    const texts = names
      .map((name) => this.text(name))
      .reduce((a, b) => a.or(b));
    // A recycling list's rows are not in the page in the order that they show.
    return texts.evaluateAll((elements) =>
      elements
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map((element) => element.textContent),
    );
  }

  async openFromMore(tile: string) {
    await this.tab('More').click();
    await this.text(tile).click();
  }

  async openCompass(exhibitorId: string) {
    await this.openLink(`exhibitor/${exhibitorId}`);
    await this.button('Compass').click();
  }

  async writeFeedback(message: string) {
    await this.openFromMore('Feedback');
    await this.page.getByRole('textbox', { name: 'Message' }).fill(message);
  }

  /** Hands the running app a link, such as `exhibitor/17`. */
  openLink(path: string) {
    return this.page.evaluate((it) => window.phone.openLink(it), path);
  }

  set(change: Partial<Conditions>) {
    return this.page.evaluate((it) => window.phone.set(it), change);
  }

  /** An `HH:MM` time at the event, on its first day unless a date is given. */
  setClock(time: string, date?: string) {
    return this.page.evaluate(
      (to) =>
        window.phone.setClock(
          to.date ?? window.phone.setup.eventDays[0].date,
          to.time,
        ),
      { date, time },
    );
  }

  /** What the app has asked of the phone since the page loaded. */
  seen() {
    return this.page.evaluate(() => window.phone.seen);
  }
}
