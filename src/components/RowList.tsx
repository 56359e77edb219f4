import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { NATIVE_DRIVER } from '../theme/motion';

/** A heading, or a record. */
type Row = string | { id: string };

interface Props<T> extends FlashListProps<T> {
  ref?: RefObject<FlashListRef<T> | null>;
  /**
   * Identifies the filter that produced `data`. A new value scrolls to the top
   * and recycles the mounted rows, which is cheaper than a remount by `key`.
   */
  filterKey?: string;
}

/** FlashList's default on iOS and Android, in points. */
const DRAW_DISTANCE = 250;
const OFFSCREEN_RENDER_DELAY_MS = 100;
/** FlashList re-renders pooled rows when `data` changes, whatever the draw distance. */
const RECYCLE_POOL_SIZE = 1;
const SCROLL_ANCHORING = { disabled: true };
const STICKY_HEADER_CONFIG = { useNativeDriver: NATIVE_DRIVER };

function getRowType(row: Row): string {
  return typeof row;
}

function getRowKey(row: Row): string {
  return typeof row === 'string' ? row : `id ${row.id}`;
}

/** Returns 0 just after `filterKey` changes, so that visible rows paint first. */
function useDrawDistance(filterKey?: string): number {
  const [renderedKey, setRenderedKey] = useState(filterKey);
  const isPending = renderedKey !== filterKey;
  useEffect(() => {
    if (!isPending) {
      return undefined;
    }
    const timeout = setTimeout(
      () => setRenderedKey(filterKey),
      OFFSCREEN_RENDER_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [filterKey, isPending]);
  return isPending ? 0 : DRAW_DISTANCE;
}

/**
 * A virtualised list. Scroll anchoring is disabled, because it would keep the
 * first visible row in position when a filter changes `data`.
 *
 * Do not pass `data` from `useDeferredValue` or a transition: FlashList mutates
 * its layout state during render, so an interrupted render corrupts it.
 */
export function RowList<T extends Row>({
  ref,
  filterKey,
  ...listProps
}: Props<T>): ReactNode {
  const ownRef = useRef<FlashListRef<T>>(null);
  const listRef = ref ?? ownRef;
  const drawDistance = useDrawDistance(filterKey);
  useLayoutEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filterKey, listRef]);
  return (
    <FlashList
      ref={listRef}
      drawDistance={drawDistance}
      maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
      getItemType={getRowType}
      keyExtractor={getRowKey}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      stickyHeaderConfig={STICKY_HEADER_CONFIG}
      {...listProps}
    />
  );
}
