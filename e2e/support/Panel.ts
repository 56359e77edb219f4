import { expect, type Locator, type Page } from '@playwright/test';

const NAME = 'Preview controls';

/** The preview's control panel, worked by its labels as a person would. */
export class Panel {
  constructor(private readonly page: Page) {}

  /** `turn('Offline', true)`. */
  turn(name: string, on: boolean) {
    return this.use((panel) =>
      panel.getByRole('switch', { name, exact: true }).setChecked(on),
    );
  }

  /** `choose('Bundle on offer', 'Newer')`. */
  choose(name: string, label: string) {
    return this.use(async (panel) => {
      const list = panel.getByRole('combobox', { name, exact: true });
      await list.selectOption({ label });
      await expect(list.locator('option:checked')).toHaveText(label);
    });
  }

  /** `fill('Heading', '90')`. */
  fill(label: string, value: string) {
    return this.use((panel) =>
      panel.getByLabel(label, { exact: true }).fill(value),
    );
  }

  press(name: string) {
    return this.use((panel) =>
      panel.getByRole('button', { name, exact: true }).click(),
    );
  }

  /** Works a control that reloads the page, and waits until it has. */
  async restartBy(text: string) {
    const panel = await this.open();
    await Promise.all([
      this.page.waitForEvent('load'),
      panel.getByText(text).click(),
    ]);
  }

  private async use(work: (panel: Locator) => Promise<unknown>) {
    await work(await this.open());
    await this.pullHandle();
  }

  private async open() {
    await this.page.getByRole('region', { name: 'Status bar' }).waitFor();
    await this.pullHandle();
    return this.page.getByRole('complementary', { name: NAME });
  }

  /** A wide window has no handle, since its panel is always open. */
  private async pullHandle() {
    const handle = this.page.getByRole('button', { name: NAME });
    if (await handle.isVisible()) {
      await handle.click();
    }
  }
}
