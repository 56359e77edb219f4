import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Icon, type IconName } from '../../../components/Icon';
import { Tap } from '../../../components/Tap';
import { Type } from '../../../components/Type';
import { countOf } from '../../../domain/text';
import { useDerived } from '../../../hooks/useDerived';
import { useStack } from '../../../hooks/useStack';
import { useFavourites, useNotices } from '../../../hooks/useStores';
import { space, themedStyles, useTheme } from '../../../theme';

interface LineProps {
  icon: IconName;
  words: string;
  route: 'Notices' | 'Favourites';
}

function Line({ icon, words, route }: LineProps): ReactNode {
  const styles = useStyles();
  const stack = useStack();
  return (
    <Tap
      label={words}
      onPress={() => stack.navigate(route)}
      style={styles.line}
    >
      <Icon name={icon} />
      <Type variant="label" numberOfLines={2} style={styles.words}>
        {words}
      </Type>
      <Icon name="chevron-right" />
    </Tap>
  );
}

/** Above the tabs for as long as there is an unread notice or an unseen change. */
export const NewsStrip = observer(function NewsStrip(): ReactNode {
  const { cramped } = useTheme();
  const { unread } = useNotices();
  const favourites = useFavourites();
  const changed = useDerived(() => favourites.changed.length);
  const notices =
    unread.length === 1 && !cramped
      ? `Notice: ${unread[0].title}`
      : countOf(unread.length, 'new notice');
  return (
    <>
      {unread.length > 0 && (
        <Line icon="bullhorn-outline" words={notices} route="Notices" />
      )}
      {changed > 0 && (
        <Line
          icon="alert-outline"
          words={`${countOf(changed, 'favourite')} changed`}
          route="Favourites"
        />
      )}
    </>
  );
});

const useStyles = themedStyles(({ colours }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: colours.action,
    backgroundColor: colours.liveWash,
  },
  words: { flex: 1 },
}));
