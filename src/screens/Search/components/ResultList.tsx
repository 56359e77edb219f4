import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { Frame } from '../../../components/Card';
import { ListBand } from '../../../components/ListRow';
import { Type } from '../../../components/Type';
import type { Listing, ListingKind } from '../../../domain/search/fields';
import {
  outlineOf,
  resultLines,
  type OutlineLine,
} from '../../../domain/search/outline';
import type { SearchResults } from '../../../domain/search/SearchIndex';
import { useStack } from '../../../hooks/useStack';
import { useSearch } from '../../../hooks/useStores';
import { NearestRow } from './NearestRow';
import { ResultRow } from './ResultRow';

const GROUPS = {
  exhibitor: { title: 'Exhibitors', route: 'Exhibitor' },
  activity: { title: 'Activities', route: 'Activity' },
  facility: { title: 'Facilities', route: 'Facility' },
} as const;

/** Each keystroke is a new list, not a change to the last one. */
const START_AFRESH = { disabled: true };

function typeOf(item: OutlineLine): string {
  return item.line === 'result' ? item.entry.listing.kind : item.line;
}

interface Props {
  text: string;
  results: SearchResults;
}

export function ResultList({ text, results }: Props): ReactNode {
  const stack = useStack();
  const search = useSearch();
  const list = useRef<FlashListRef<OutlineLine>>(null);
  const [opened, setOpened] = useState<{
    results: SearchResults;
    kind: ListingKind;
  }>();
  const whole = opened?.results === results ? opened.kind : null;

  useLayoutEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [text, whole]);

  const leave = (): void => {
    Keyboard.dismiss();
    search.remember(text);
  };

  const open = ({ kind, record }: Listing): void => {
    leave();
    stack.navigate(GROUPS[kind].route, { id: record.id });
  };

  const renderLine = ({ item }: { item: OutlineLine }): ReactElement => {
    switch (item.line) {
      case 'nearest':
        return (
          <NearestRow
            type={item.type}
            onPress={() => {
              leave();
              stack.navigate('Nearby', { type: item.type });
            }}
          />
        );
      case 'heading':
        return (
          <ListBand title={GROUPS[item.kind].title}>
            <Type variant="label">{item.count}</Type>
          </ListBand>
        );
      case 'result':
        return (
          <ResultRow entry={item.entry} query={results.query} onOpen={open} />
        );
      case 'showAll':
        return (
          <Button
            kind="link"
            label={`Show all ${item.count}`}
            accessibilityHint={GROUPS[item.kind].title}
            onPress={() => {
              Keyboard.dismiss();
              setOpened({ results, kind: item.kind });
            }}
          />
        );
    }
  };

  return (
    <Frame>
      {whole && (
        <ListBand title={GROUPS[whole].title}>
          <Button
            kind="link"
            label="Show fewer"
            onPress={() => setOpened(undefined)}
          />
        </ListBand>
      )}
      <FlashList
        ref={list}
        data={whole ? resultLines(results[whole]) : outlineOf(results)}
        renderItem={renderLine}
        getItemType={typeOf}
        maintainVisibleContentPosition={START_AFRESH}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </Frame>
  );
}
