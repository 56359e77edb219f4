import { clear, createStore, get, setMany } from 'idb-keyval';
import type { Disk } from '../../standins/disk';

export interface BrowserDisk extends Disk {
  erase(): Promise<void>;
}

export function createBrowserDisk(storageName: string): BrowserDisk {
  const store = createStore(storageName, 'files');
  return {
    read: (key) => get(key, store),
    write: (entries) => setMany(Object.entries(entries), store),
    erase: () => clear(store),
  };
}
