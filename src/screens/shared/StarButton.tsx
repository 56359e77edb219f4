import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import type { FavouriteType } from '../../domain/marks';
import { useFavourites } from '../../hooks/useStores';

interface Props {
  type: FavouriteType;
  id: string;
  name: string;
}

export const StarButton = observer(function StarButton({
  type,
  id,
  name,
}: Props): ReactNode {
  const favourites = useFavourites();
  const starred = favourites.has(type, id);
  return (
    <IconButton
      role="checkbox"
      aria-checked={starred}
      label={`Favourite ${name}`}
      icon={starred ? 'star' : 'star-outline'}
      colour={starred ? 'gumDeep' : 'inkMuted'}
      onPress={() => favourites.setStarred(type, id, !starred)}
    />
  );
});
