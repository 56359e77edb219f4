import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import {
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Button } from '../../components/Button';
import { Frame } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListBand } from '../../components/ListRow';
import { RowList } from '../../components/RowList';
import { useGuide } from '../../hooks/useStores';
import { ExhibitorRow } from '../shared/ExhibitorRow';
import { useShowOnMap } from '../shared/map/useShowOnMap';
import { TabPage } from '../shared/pages';
import { CategoryChips } from './components/CategoryChips';
import { LetterJump } from './components/LetterJump';
import { directoryOf, type Directory } from './directory';

type Row = Directory['rows'][number];

function drawRow({ item }: { item: Row }): ReactElement {
  return typeof item === 'string' ? (
    <ListBand title={item} />
  ) : (
    <ExhibitorRow exhibitor={item} />
  );
}

export const ExhibitorsScreen = observer(
  function ExhibitorsScreen(): ReactNode {
    const guide = useGuide();
    const showOnMap = useShowOnMap();
    const list = useRef<FlashListRef<Row>>(null);
    useScrollToTop(list);
    const [chosenId, choose] = useState<string | null>(null);
    // An update may take the chosen category away.
    const category = chosenId === null ? undefined : guide.category(chosenId);
    const exhibitors = category
      ? guide.exhibitorsIn(category.id)
      : guide.content.exhibitors;
    const directory = useMemo(() => directoryOf(exhibitors), [exhibitors]);
    const any = exhibitors.length > 0;

    return (
      <TabPage
        title="Exhibitors"
        actions={
          any && (
            <LetterJump
              directory={directory}
              onJump={(index) =>
                list.current?.scrollToIndex({ index, animated: false })
              }
            />
          )
        }
      >
        <CategoryChips chosen={category?.id ?? null} onChoose={choose} />
        <Frame open={!category}>
          {any ? (
            <RowList
              ref={list}
              filterKey={category?.id}
              data={directory.rows}
              stickyHeaderIndices={directory.letterRows}
              renderItem={drawRow}
            />
          ) : (
            <EmptyState
              icon="storefront-outline"
              title="No exhibitors in this category"
              hint="Try another category, or search for a product or brand."
            >
              <Button
                label="Show all exhibitors"
                onPress={() => choose(null)}
              />
            </EmptyState>
          )}
        </Frame>
        {any && category && (
          <Button
            icon="map-outline"
            label={`Show on map (${exhibitors.length})`}
            onPress={() => showOnMap.category(category.id)}
          />
        )}
      </TabPage>
    );
  },
);
