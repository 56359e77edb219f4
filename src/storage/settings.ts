import { z } from 'zod';
import type { KeyValueStorage } from '../services/persistence';

/** A value that is missing or damaged falls back alone, not with the rest. */
const settingsSchema = z.object({
  // Mirrors of the database and the offline manager, repaired at each launch.
  contentVersion: z.string().nullable().catch(null),
  mapPackReady: z.boolean().catch(false),

  lastCheckedAt: z.iso.datetime().nullable().catch(null),
  locationPrompted: z.boolean().catch(false),
  locationRefused: z.boolean().catch(false),
  /** Goes up when the visitor sets aside a database that will not open. */
  databaseNumber: z.int().min(1).catch(1),

  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  textScale: z.number().min(1).max(2).catch(1),
  favouritesOrder: z.enum(['name', 'nearest']).catch('name'),
  recentSearches: z.array(z.string()).catch([]),
  /** Null until the visitor opts in to reminders. */
  reminderLeadMinutes: z.int().min(1).nullable().catch(null),
});

export type Settings = z.output<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** Each setting has its own key, so no write can undo another. */
export async function readSettings(
  keyValues: KeyValueStorage,
  onUnreadable: (cause: unknown) => void,
): Promise<Settings> {
  const entries = await Promise.all(
    Object.keys(DEFAULT_SETTINGS).map(async (name) => [
      name,
      await keyValues
        .get(name)
        .then((text) => JSON.parse(text ?? 'null'))
        .catch(onUnreadable),
    ]),
  );
  return settingsSchema.parse(Object.fromEntries(entries));
}

export async function writeSettings(
  keyValues: KeyValueStorage,
  changes: Partial<Settings>,
): Promise<void> {
  await Promise.all(
    Object.entries(changes).map(([name, value]) =>
      keyValues.set(name, JSON.stringify(value)),
    ),
  );
}
