/** What outlives the app: memory in tests, IndexedDB in the preview. */
export interface Disk {
  read<Value>(key: string): Promise<Value | undefined>;
  /** Resolves once every entry is durable. Stores all of them or none. */
  write(entries: Record<string, unknown>): Promise<void>;
}

export function createMemoryDisk(): Disk {
  const files = new Map<string, unknown>();
  return {
    read: async <Value>(key: string) => files.get(key) as Value | undefined,
    async write(entries) {
      Object.entries(entries).forEach(([key, value]) => files.set(key, value));
    },
  };
}
