import type { ParsedBundle } from '../../src/domain/bundle/schema';
import { readBundle } from '../../src/domain/bundle/validate';
import { lazy } from '../../src/domain/collections';
import { padBounds } from '../../src/domain/geo';
import { Dice } from '../sample/Dice';
import { makeEvent, type SampleEvent } from '../sample/event';
import { upTo } from '../sample/grid';

export const EDITION_COUNT = 400;

/** One version of the guide, as the organiser publishes it. */
export interface Edition {
  version: string;
  text: string;
  /** The JSON that a phone must hold of it; null if it must be rejected. */
  whole: { content: string; sitePlan: string } | null;
}

function reviseEvent(
  { event }: SampleEvent,
  dice: Dice,
): ParsedBundle['event'] {
  const id = dice.chance(85) ? '2027' : dice.pick(['2028', null]);
  // Long enough to be stored in two pages, with an emoji at the edge.
  const about = dice.chance(2) ? '🚜'.repeat(130_000) : null;
  return event && id ? { ...event, id, about } : null;
}

function revise(base: SampleEvent, version: string, dice: Dice): ParsedBundle {
  const description = `As at version ${version}`;
  const listed = (_: unknown, index: number): boolean =>
    index === 0 || dice.chance(85);
  return {
    ...base,
    version,
    event: reviseEvent(base, dice),
    mapBounds: padBounds(base.mapBounds, dice.pick([0, 0, 0, 200, 400])),
    exhibitors: base.exhibitors.filter(listed).map((it) => ({
      ...it,
      description,
      siteNumber: dice.chance(15) ? `Z ${dice.between(1, 99)}` : it.siteNumber,
    })),
    activities: base.activities.filter(listed).map((it) => ({
      ...it,
      description,
      cancelled: dice.chance(10),
      ...(dice.chance(20) && { start: '16:30', end: '17:00' }),
    })),
    sitePlan: {
      ...base.sitePlan,
      features: base.sitePlan.features.slice(0, 1).map((it) => ({
        ...it,
        properties: { ...it.properties, name: description },
      })),
    },
  };
}

/** So few records that the visitor's taps keep landing on the same ones. */
function smallEvent(): SampleEvent {
  const event = makeEvent({ scale: 0.1 });
  const exhibitors = event.exhibitors.slice(0, 4);
  return {
    ...event,
    exhibitors,
    categories: event.categories.filter(({ id }) =>
      exhibitors.some(({ categoryIds }) => categoryIds.includes(id)),
    ),
    facilities: event.facilities.slice(0, 2),
    activities: upTo(4).map((index) => ({
      ...event.activities[index],
      day: '2027-09-21',
      start: `${10 + 3 * index}:00`,
      end: `${10 + 3 * index}:45`,
      hostExhibitorId: null,
    })),
  };
}

/** The same on every run, oldest first. One in ten has lost a minus sign. */
export const editions = lazy(() => {
  const base = smallEvent();
  const dice = new Dice(0);
  return upTo(EDITION_COUNT).map((index): Edition => {
    const version = `${index + 1}.0.0`;
    const bundle = revise(base, version, dice);
    const text = JSON.stringify(bundle);
    const verdict = readBundle(text);
    if (!verdict.accepted) {
      throw new Error(`Version ${version} ${verdict.problems[0].message}`);
    }
    const whole = {
      content: JSON.stringify(verdict.content),
      sitePlan: JSON.stringify(verdict.sitePlan),
    };
    return index % 10 === 5
      ? { version, text: text.replaceAll('"lat":-', '"lat":'), whole: null }
      : { version, text, whole };
  });
});
