import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { Frame } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListBand } from '../../../components/ListRow';
import { RowList } from '../../../components/RowList';
import { Type } from '../../../components/Type';
import type { Listing, ListingKind } from '../../../domain/search/fields';
import { outlineOf, type OutlineLine } from '../../../domain/search/outline';
import type { SearchResults } from '../../../domain/search/SearchIndex';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { useStack } from '../../../hooks/useStack';
import { useSearch } from '../../../hooks/useStores';
import { useTheme } from '../../../theme';
import { NearestRow } from './NearestRow';
import { ResultRow } from './ResultRow';

const GROUP_TITLES = {
  exhibitor: 'Exhibitors',
  activity: 'Activities',
  facility: 'Facilities',
};

function typeOf(item: OutlineLine): string {
  return item.line === 'result' ? item.entry.listing.kind : item.line;
}

function ShowFewer({ onPress }: { onPress(): void }): ReactNode {
  const button = { label: 'Show fewer', onPress };
  return useTheme().cramped ? (
    <IconButton {...button} icon="chevron-up" />
  ) : (
    <Button {...button} kind="link" />
  );
}

interface Props {
  text: string;
  results: SearchResults | null;
  whenEmpty: ReactElement;
}

export function ResultList({ text, results, whenEmpty }: Props): ReactNode {
  const stack = useStack();
  const openPlace = useOpenPlace();
  const search = useSearch();
  const [opened, setOpened] = useState<{ text: string; kind: ListingKind }>();
  if (opened && opened.text !== text) {
    setOpened(undefined);
  }
  const whole = opened?.kind;

  const leave = (): void => {
    Keyboard.dismiss();
    search.remember(text);
  };

  const open = ({ kind, record }: Listing): void => {
    leave();
    openPlace({ kind, id: record.id });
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
          <ListBand title={GROUP_TITLES[item.kind]}>
            <Type variant="label">{item.count}</Type>
          </ListBand>
        );
      case 'result':
        return (
          <ResultRow entry={item.entry} query={item.query} onOpen={open} />
        );
      case 'showAll':
        return (
          <Button
            kind="link"
            label={`Show all ${item.count}`}
            accessibilityHint={GROUP_TITLES[item.kind]}
            onPress={() => {
              Keyboard.dismiss();
              setOpened({ text, kind: item.kind });
            }}
          />
        );
    }
  };

  return (
    <Frame>
      {whole && (
        <ListBand title={GROUP_TITLES[whole]}>
          <ShowFewer onPress={() => setOpened(undefined)} />
        </ListBand>
      )}
      <RowList
        filterKey={`${whole} ${text}`}
        data={results ? outlineOf(results, whole) : []}
        ListEmptyComponent={whenEmpty}
        renderItem={renderLine}
        getItemType={typeOf}
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </Frame>
  );
}
