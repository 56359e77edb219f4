import { computed } from 'mobx';

/**
 * Reads a value worked out from stores, inside an `observer`, which then redraws
 * only when that value changes and not whenever its ingredients do.
 */
export function useDerived<T>(derive: () => T): T {
  return computed(derive).get();
}
