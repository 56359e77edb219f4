import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Playwright never downloads a browser: it uses the one that is installed. */
function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : NAMES.flatMap((name) =>
        PATH.split(delimiter).map((folder) => join(folder, name)),
      );
  const found = candidates.find((path) => existsSync(path));
  if (!found) {
    throw new Error(
      CHROMIUM_PATH
        ? `CHROMIUM_PATH is ${CHROMIUM_PATH}, which does not exist.`
        : 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to the program of Chromium or Chrome.',
    );
  }
  return found;
}

/** A phone-sized Chromium, in a zone that is neither the event's nor UTC. */
export function browserOptions() {
  return {
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    timezoneId: 'America/St_Johns',
    launchOptions: { executablePath: findChromium() },
  };
}
