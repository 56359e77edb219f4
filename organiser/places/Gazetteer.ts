import type { Site } from '../../src/domain/bundle/schema';
import type { SitePlanFeature } from '../../src/domain/bundle/sitePlan';
import { groupInto, lazy } from '../../src/domain/collections';
import { metresBetween, type LatLng } from '../../src/domain/geo';
import { sortByName } from '../../src/domain/text';
import { isSiteNumber, placeKey, suggester, wordsIn } from '../values/names';
import { PlanIndex, SAME_PLACE_METRES } from './PlanIndex';
import { NOWHERE } from './positions';
import { bySiteNumber, keysCoveredBy, splitSites } from './sites';

/** A row of the Exhibitors or Facilities sheet, with any typed coordinates. */
export interface Occupant {
  name: string;
  site: string;
  at?: LatLng;
}

/** The places that some text could mean. `remark` owns up to a loose match. */
export interface Match {
  places: LatLng[];
  remark?: string;
}

type Index = Map<string, Occupant[]>;

const UNDECIDED = /^(tb[acd]|na|\W*)$/;

function distinctPlaces(occupants: Occupant[] = []): LatLng[] {
  const points = occupants.flatMap(({ at }) => at ?? []);
  return points.includes(NOWHERE)
    ? [NOWHERE]
    : points.reduce<LatLng[]>(
        (kept, point) =>
          kept.some((it) => metresBetween(it, point) <= SAME_PLACE_METRES)
            ? kept
            : [...kept, point],
        [],
      );
}

/** Finds places by name: on the plan, then among exhibitors, then facilities. */
export class Gazetteer {
  readonly plan: PlanIndex;
  readonly suggest: (key: string) => string;
  private readonly sites: Index;
  private exhibitors: Index = new Map();
  private facilities: Index = new Map();

  /** For each site inside a range such as "M12-14", the range's own key. */
  private readonly ranges = lazy(() =>
    groupInto(
      [
        ...[...this.plan.named].map(([key, [{ name }]]) => ({ key, name })),
        ...[...this.sites].map(([key, [{ site }]]) => ({ key, name: site })),
      ],
      ({ name }) => keysCoveredBy(name),
    ),
  );

  constructor(
    shapes: SitePlanFeature[],
    exhibitors: Occupant[],
    facilities: Occupant[],
  ) {
    this.plan = new PlanIndex(shapes);
    this.sites = groupInto(
      sortByName([...exhibitors, ...facilities].filter(({ at }) => at)),
      ({ site }) => [placeKey(site)].filter((key) => !UNDECIDED.test(key)),
    );
    // Twice, so that a row can be placed at another that was placed by name.
    let lists = [exhibitors, facilities];
    for (let round = 0; round < 2; round++) {
      lists = lists.map((list) =>
        list.map((it) =>
          it.at ? it : { ...it, at: this.mainSiteIn(it.site) },
        ),
      );
      [this.exhibitors, this.facilities] = lists.map((list) =>
        groupInto(list, ({ name }) => [placeKey(name)]),
      );
    }
    this.suggest = suggester(this.plan.named, this.exhibitors, this.facilities);
  }

  /** Matches a name, a site, a range of sites or a stand in a building. */
  find(text: string): Match {
    const searches = [
      () => this.named(placeKey(text)),
      () => this.inRange(text),
      () => this.inParts(text),
      () => this.inBuilding(text),
    ];
    return searches.reduce<Match>(
      (match, search) => (match.places.length > 0 || !text ? match : search()),
      { places: [] },
    );
  }

  /** Each site of a list such as "A1, B7" or "A1 & 2"; none if any is unknown. */
  sitesListedIn(text: string): Site[] {
    const parts = splitSites(text);
    if (parts.length === 1 || this.named(placeKey(text)).places.length > 0) {
      return [];
    }
    const sites = parts.flatMap((siteNumber) => {
      const { places, remark } = this.find(siteNumber);
      return places.length === 1 && !remark ? { siteNumber, ...places[0] } : [];
    });
    return sites.length === parts.length ? sites : [];
  }

  /** Whether an exhibitor or facility has the name, even one not yet placed. */
  isOccupant(text: string): boolean {
    return [this.exhibitors, this.facilities].some((it) =>
      it.has(placeKey(text)),
    );
  }

  private mainSiteIn(text: string): LatLng | undefined {
    const [first] = bySiteNumber(
      this.sitesListedIn(text),
      (it) => it.siteNumber,
    );
    const places = first
      ? [{ lat: first.lat, lng: first.lng }]
      : this.find(text).places;
    return places.length === 1 ? places[0] : undefined;
  }

  private named(key: string): Match {
    const drawn = this.plan.placesAt(key);
    const places =
      drawn.length > 0 ? drawn : distinctPlaces(this.sites.get(key));
    if (places.length > 0) {
      return { places };
    }
    const rows = bySiteNumber(this.exhibitors.get(key) ?? [], (it) => it.site);
    const [main, ...others] = distinctPlaces(rows);
    return main
      ? {
          places: [main],
          remark:
            others[0] && `has several sites, and ${rows[0].site} was taken`,
        }
      : { places: distinctPlaces(this.facilities.get(key)) };
  }

  /** The middle site of "M12-14", or the range that "M13" is part of. */
  private inRange(text: string): Match {
    const sites = keysCoveredBy(text).map((key) => {
      const { places } = this.named(key);
      return places.length > 0
        ? places
        : (this.ranges().get(key) ?? []).flatMap(
            (it) => this.named(it.key).places,
          );
    });
    const found = sites.filter((places) => places.length > 0);
    const hasEnds = sites[0]?.length && sites.at(-1)?.length;
    return { places: hasEnds ? found[Math.floor((found.length - 1) / 2)] : [] };
  }

  /** "Main Arena (north end)", or "Mulga Ag, site C 12", where the site leads. */
  private inParts(text: string): Match {
    const [lead = '', ...rest] = text.split(/ ?[,()] ?| [-–] /).filter(Boolean);
    const site = rest.find(isSiteNumber);
    const choices =
      rest.length === 0 || (site && isSiteNumber(lead)) ? [] : [site, lead];
    const part = choices.find(
      (it) => it && this.named(placeKey(it)).places.length > 0,
    );
    return part
      ? { remark: `was placed at ${part}`, ...this.named(placeKey(part)) }
      : { places: [] };
  }

  /** "Wool Pavilion 12", when the plan has the pavilion but not its stands. */
  private inBuilding(text: string): Match {
    const building = wordsIn(text.slice(0, 200))
      .join(' ')
      .replace(/( (site|stand|booth|stall)s?)?( [a-z]?\d+[a-z]?)$/, '');
    const key = placeKey(building);
    return { places: this.plan.isBuilding(key) ? this.plan.placesAt(key) : [] };
  }
}
