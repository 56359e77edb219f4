import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { NATIVE_DRIVER } from '../theme/motion';

/** A heading, or a record. */
type Row = string | { id: string };

const UNANCHORED = { disabled: true };
const STICKING = { useNativeDriver: NATIVE_DRIVER };

function typeOf(row: Row): string {
  return typeof row;
}

function keyOf(row: Row): string {
  return typeof row === 'string' ? row : `id ${row.id}`;
}

/**
 * A list that mounts only the rows in view. FlashList would otherwise hold on to
 * the visible row when the data changes, which suits a chat and not a filter.
 */
export function RowList<T extends Row>(
  props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> },
): ReactNode {
  return (
    <FlashList
      getItemType={typeOf}
      keyExtractor={keyOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED}
      stickyHeaderConfig={STICKING}
      {...props}
    />
  );
}
