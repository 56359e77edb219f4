import type { Page } from '@playwright/test';
import { test } from '../support/test';
import { LEGS } from './legs';
import { VIEWS, Visitor, type View } from './Visitor';

/** Declares a test for each leg in each view, which calls `atStop` at each stop. */
export function tour(
  atStop: (page: Page, view: View, name: string) => Promise<void>,
) {
  for (const view of Object.keys(VIEWS) as View[]) {
    test.describe(view, () => {
      test.use({ ...VIEWS[view], actionTimeout: 30_000 });
      for (const [leg, walk] of Object.entries(LEGS)) {
        test(leg, async ({ page, phone, panel }) => {
          test.slow();
          await walk(
            new Visitor(page, phone, panel, view, (name) =>
              atStop(page, view, name),
            ),
          );
        });
      }
    });
  }
}
