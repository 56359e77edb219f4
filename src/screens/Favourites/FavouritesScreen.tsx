import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Frame } from '../../components/Card';
import { RowList } from '../../components/RowList';
import { listText, listTitle } from '../../domain/shareText';
import { countOf } from '../../domain/text';
import { useStack } from '../../hooks/useStack';
import { useFavourites, useGuide, useNotes } from '../../hooks/useStores';
import { space } from '../../theme';
import { NextUp } from '../shared/NextUp';
import { NoFavourites } from '../shared/NoFavourites';
import { StackPage } from '../shared/pages';
import { ShareButton } from '../shared/ShareButton';
import { useFavouriteRows, type Row } from './useFavouriteRows';
import { useVisitOrder } from './useVisitOrder';

const typeOf = ({ type }: Row): string => type;
const drawRow = ({ item }: { item: Row }): ReactElement => item.element;

export const FavouritesScreen = observer(
  function FavouritesScreen(): ReactNode {
    const stack = useStack();
    const guide = useGuide();
    const favourites = useFavourites();
    const notes = useNotes();
    const exhibitors = useVisitOrder();
    const rows = useFavouriteRows(exhibitors);
    const { activities, unlistedCount } = favourites;

    const unlisted =
      unlistedCount > 0 ? (
        <Banner
          icon="eye-off-outline"
          title={`${countOf(unlistedCount, 'item')} no longer listed`}
        />
      ) : null;

    function text(): string {
      const listed = [...new Set([...exhibitors, ...notes.exhibitors])].map(
        (exhibitor) => ({
          exhibitor,
          visited: favourites.isVisited(exhibitor.id),
          note: notes.textFor(exhibitor.id),
        }),
      );
      return listText(guide, listed, activities, notes.unlisted);
    }

    return (
      <StackPage
        title="Favourites"
        actions={
          rows.length > 0 && (
            <ShareButton
              label="Share my list with its notes"
              title={listTitle(guide)}
              text={text}
            />
          )
        }
      >
        {rows.length === 0 && unlisted}
        {rows.length > 0 ? (
          <Frame>
            <RowList
              data={rows}
              renderItem={drawRow}
              getItemType={typeOf}
              ListHeaderComponent={unlisted}
              ListHeaderComponentStyle={styles.header}
            />
          </Frame>
        ) : (
          <NoFavourites hint="They gather here, ready to tick off as you walk the site.">
            <Button
              kind="main"
              label="Browse exhibitors"
              onPress={() => stack.popTo('Tabs', { screen: 'Exhibitors' })}
            />
          </NoFavourites>
        )}
        <NextUp />
      </StackPage>
    );
  },
);

const styles = StyleSheet.create({ header: { padding: space.sm } });
