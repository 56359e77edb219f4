import { expect, type Locator, type Page } from '@playwright/test';
import type { MapElement } from '../../dev/web/map/PreviewMap';
import type { LatLng } from '../../src/domain/geo';

/** The map on the screen in front. Each method waits until it is drawn. */
export class DrawnMap {
  readonly element: Locator;

  constructor(page: Page) {
    this.element = page.locator(
      '[data-testid=map]:visible:not([aria-hidden="true"] *)',
    );
  }

  async idle() {
    await expect(this.element).toHaveAttribute('data-state', 'idle');
  }

  async camera() {
    await this.idle();
    return this.element.evaluate(({ dataset }) => ({
      lat: Number(dataset.lat),
      lng: Number(dataset.lng),
      zoom: Number(dataset.zoom),
    }));
  }

  /** One property of all that these layers show, less what found no room. */
  async shown(property: string, ...layers: string[]) {
    await this.idle();
    return this.element.evaluate(
      ({ map }: MapElement, query) =>
        map!
          .queryRenderedFeatures({ layers: query.layers })
          .map((it) => it.properties[query.property]),
      { property, layers },
    );
  }

  /** Where a point is drawn, from the map's top left corner. */
  async positionOf(point: LatLng) {
    await this.idle();
    return this.element.evaluate(({ map }: MapElement, { lat, lng }) => {
      const { x, y } = map!.project({ lat, lng });
      return { x, y };
    }, point);
  }

  async tap(point: LatLng) {
    await this.element.click({ position: await this.positionOf(point) });
  }
}
