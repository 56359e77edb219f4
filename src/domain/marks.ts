import type { Listing } from './changes';

export type FavouriteType = 'exhibitor' | 'activity';

/** The visitor's marks are filed under the key of the event they were made at. */
export interface Mark {
  eventKey: number;
  id: string;
}

export interface Favourite extends Mark {
  targetType: FavouriteType;
  targetId: string;
  createdAt: string;
  visited: boolean;
  /** Where and when the visitor last knew the target to be. */
  known: Listing;
}

/** `id` is the exhibitor's. Its name is copied in case it leaves the guide. */
export interface Note extends Mark {
  name: string;
  siteNumber: string;
  text: string;
}

/** `id` is the notice's. One that is published again is unread again. */
export interface ReadNotice extends Mark {
  publishedAt: string;
}

export interface KnownEvent {
  eventKey: number;
  /** Null until a bundle names the event. */
  eventId: string | null;
}

/** Unique among all events' marks of one kind. */
export function markKey({ eventKey, id }: Mark): string {
  return `${eventKey}/${id}`;
}

/**
 * The event that a new bundle belongs to. Only a change from one id to another
 * is a different event; gaining or losing an id is not.
 */
export function eventFor(
  eventId: string | undefined,
  currentKey: number,
  known: readonly KnownEvent[],
): KnownEvent {
  const current = known.find((event) => event.eventKey === currentKey);
  if (!current?.eventId) {
    return { eventKey: currentKey, eventId: eventId ?? null };
  }
  if (!eventId) {
    return current;
  }
  return (
    known.find((event) => event.eventId === eventId) ?? {
      eventKey: known.length,
      eventId,
    }
  );
}
