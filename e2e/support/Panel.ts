import { expect, type Locator, type Page } from '@playwright/test';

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

  /** Opens the panel for `work` and closes it after, unless it is always there. */
  async use(work: (panel: Locator) => Promise<unknown>) {
    const name = 'Preview controls';
    const handle = this.page.getByRole('button', { name });
    await this.page.getByRole('region', { name: 'Status bar' }).waitFor();
    if (await handle.isVisible()) {
      await handle.click();
    }
    await work(this.page.getByRole('complementary', { name }));
    const opened = this.page.getByRole('button', { name, expanded: true });
    if (await opened.isVisible()) {
      await opened.click();
    }
  }
}
