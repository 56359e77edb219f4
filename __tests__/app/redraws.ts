import { spy } from 'mobx';

/** The names of the components that the stores told to redraw during `action`. */
export async function redrawnBy(action: () => Promise<unknown>) {
  const names = new Set<string>();
  const stop = spy((event) => {
    if (event.type === 'reaction' && event.name.startsWith('observer')) {
      names.add(event.name.slice('observer'.length));
    }
  });
  await action().finally(stop);
  return [...names].sort();
}
