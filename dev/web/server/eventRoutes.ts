import type { Connect, Plugin } from 'vite';
import type { GuideContent } from '../../../src/domain/bundle/schema';
import { EventCalendar } from '../../../src/domain/EventCalendar';
import {
  LANDMARKS_PATH,
  SETUP_PATH,
  type Landmark,
  type PreviewSetup,
} from '../setup';

const MID_MORNING = '10:40';
/** Long enough to see the progress bar move. */
const MAP_PACK_TIME = 1200;

type Given = Pick<PreviewSetup, 'hostUrl' | 'storageName'> &
  Partial<Pick<PreviewSetup, 'conditions'>>;

export function setupFor(content: GuideContent, given: Given): PreviewSetup {
  const { event, eventDays, siteCentre, mapBounds } = content;
  const calendar = new EventCalendar(eventDays);
  return {
    ...given,
    eventName: event?.name ?? 'an unnamed event',
    eventDays,
    siteCentre,
    mapBounds,
    instant: calendar.instantOf(eventDays[0].date, MID_MORNING),
    conditions: {
      position: siteCentre,
      mapPackTime: MAP_PACK_TIME,
      ...given.conditions,
    },
  };
}

/** Serves what the page and its panel need to know about the event. */
export function eventRoutes(
  setup: PreviewSetup,
  { exhibitors, facilities }: GuideContent,
): Plugin {
  const landmarks: Landmark[] = [...exhibitors, ...facilities].map(
    ({ name, lat, lng }) => ({ name, lat, lng }),
  );
  const routes = { [SETUP_PATH]: setup, [LANDMARKS_PATH]: landmarks };
  const addRoutes = (server: { middlewares: Connect.Server }): void => {
    for (const [path, json] of Object.entries(routes)) {
      server.middlewares.use(path, (_request, response) => {
        response.setHeader('Content-Type', 'application/json');
        response.setHeader('Cache-Control', 'no-store');
        response.end(JSON.stringify(json));
      });
    }
  };
  return {
    name: 'event-routes',
    configureServer: addRoutes,
    configurePreviewServer: addRoutes,
  };
}
