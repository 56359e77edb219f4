import type { Site } from '../../src/domain/bundle/schema';
import type { LatLng } from '../../src/domain/geo';
import { quote } from '../report';
import type { PositionHeading } from '../sheets/layout';
import type { Row } from '../sheets/Row';
import { placeKey } from '../values/names';
import { parseSite } from '../values/words';
import type { Gazetteer, Match } from './Gazetteer';
import { NOWHERE, type Positions } from './positions';

export type SitedRow = Row<PositionHeading | 'Name' | 'Site'>;

/** Gives each row its position, or reports why it has none. */
export class Placer {
  /** `complete` is false if a file that may name places could not be read. */
  constructor(
    private readonly positions: Positions,
    private readonly gazetteer: Gazetteer,
    private readonly complete: boolean,
  ) {}

  exhibitor(row: SitedRow): Site[] {
    const siteNumber = row.read('Site', parseSite) ?? '';
    const listed = this.positions.has(row)
      ? []
      : this.gazetteer.sitesListedIn(siteNumber);
    return listed.length > 0
      ? listed
      : [{ siteNumber, ...this.bySite(row, siteNumber) }];
  }

  /** A Site of "every toilet" puts one at each placemark of that name. */
  facility(row: SitedRow): LatLng[] {
    const site = row.read('Site', parseSite) ?? '';
    const name = !this.positions.has(row) && /^every (.+)/i.exec(site)?.[1];
    const places = name ? this.gazetteer.plan.everyPlaceAt(placeKey(name)) : [];
    return places.length > 0 ? places : [this.bySite(row, site, true)];
  }

  activity(row: Row<PositionHeading | 'Location'>, host?: LatLng): LatLng {
    const location = row.read('Location', parseSite) ?? '';
    const typed = this.positions.get(row);
    if (typed || (!location && row.has('Location'))) {
      return typed ?? NOWHERE;
    }
    const match = this.gazetteer.find(location);
    if (host && match.places.length === 0) {
      if (location && this.complete && host !== NOWHERE) {
        row.note(
          'Location',
          `${quote(location)} names no known place, so it was put at its host’s site.`,
        );
      }
      return { lat: host.lat, lng: host.lng };
    }
    if (!location) {
      row.stop('Location', 'is empty. Fill in where it is held, or its Host.');
    } else if (
      match.places.length === 0 &&
      this.complete &&
      this.gazetteer.isOccupant(location)
    ) {
      row.stop(
        'Location',
        `${quote(location)} has no single position of its own. Give it one, or fill in Latitude and Longitude here.`,
      );
    } else {
      return this.settle(row, 'Location', location, match);
    }
    return NOWHERE;
  }

  private bySite(row: SitedRow, site: string, repeatable = false): LatLng {
    const typed = this.positions.get(row);
    if (typed || (!site && row.has('Site'))) {
      return typed ?? NOWHERE;
    }
    if (site) {
      return this.settle(
        row,
        'Site',
        site,
        this.gazetteer.find(site),
        repeatable,
      );
    }
    const name = row.text('Name');
    const places = this.gazetteer.plan.placesAt(placeKey(name));
    if (places.length === 0 && this.complete) {
      row.stop(
        'Site',
        `is empty, so ${name ? quote(name) : 'the row'} cannot be located. Fill in its Site, or its Latitude and Longitude. If the row is only a heading or a remark, delete it.`,
      );
      return NOWHERE;
    }
    return this.settle(row, 'Name', name, { places }, repeatable);
  }

  private settle<Heading extends string>(
    row: Row<Heading>,
    heading: Heading,
    text: string,
    { places, remark }: Match,
    repeatable = false,
  ): LatLng {
    if (places.length === 1) {
      if (remark) {
        row.note(heading, `${quote(text)} ${remark}.`);
      }
      return places[0];
    }
    if (places.length > 1) {
      const each = repeatable && this.gazetteer.plan.named.has(placeKey(text));
      row.stop(
        heading,
        `${quote(text)} is the name of ${places.length} different places. Give the one that you mean a name of its own, or fill in Latitude and Longitude.${each ? ` For one at each of them, write "every ${text}" as the Site.` : ''}`,
      );
    } else if (this.complete) {
      row.stop(
        heading,
        `${quote(text)} cannot be located.${this.gazetteer.suggest(placeKey(text))} Use the name of a shape on the site plan, an exhibitor or a facility, or fill in Latitude and Longitude.`,
      );
    }
    return NOWHERE;
  }
}
