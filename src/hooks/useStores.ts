import { createContext, useContext } from 'react';
import type { Guide } from '../domain/Guide';
import type { RootStore } from '../stores/RootStore';

export const RootStoreContext = createContext<RootStore | null>(null);

function hookFor<Name extends keyof RootStore>(
  name: Name,
): () => RootStore[Name] {
  return function useStore() {
    const root = useContext(RootStoreContext);
    if (!root) {
      throw new Error('There is no RootStoreContext above this component');
    }
    return root[name];
  };
}

export const useClock = hookFor('clock');
export const useDrafts = hookFor('drafts');
export const useFavourites = hookFor('favourites');
export const useGuideStore = hookFor('guide');
export const useHeading = hookFor('heading');
export const useLinks = hookFor('links');
export const useMap = hookFor('map');
export const useMapPack = hookFor('mapPack');
export const useNotes = hookFor('notes');
export const useNotices = hookFor('notices');
export const useOutbox = hookFor('outbox');
export const usePhone = hookFor('phone');
export const usePosition = hookFor('position');
export const useReminders = hookFor('reminders');
export const useSaves = hookFor('saves');
export const useSearch = hookFor('search');
export const useServices = hookFor('services');
export const useSettings = hookFor('settings');
export const useSpots = hookFor('spots');
export const useStartup = hookFor('startup');
export const useUpdate = hookFor('update');

/** The open guide, for any `observer` past the first-launch screen. */
export function useGuide(): Guide {
  const { current } = useGuideStore();
  if (!current) {
    throw new Error('No guide is stored yet');
  }
  return current;
}
