import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '../theme';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Type } from './Type';

interface Props extends Omit<TapProps, 'children'> {
  title: ReactNode;
  detail?: ReactNode;
  /** An icon or a site tag. It goes above the title when the text is large. */
  leading?: ReactNode;
  /** Shown inside the row in place of the chevron. */
  trailing?: ReactNode;
  /** A control of its own beside the row, such as a star. Hides the chevron. */
  control?: ReactNode;
  /** Further lines under `detail`. */
  children?: ReactNode;
}

export function ListRow({
  title,
  detail,
  leading,
  trailing,
  control,
  children,
  ...tap
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Tap {...tap} style={[styles.main, !control && styles.alone]}>
        <View style={styles.body}>
          <View style={styles.words}>
            <Type variant="strong">{title}</Type>
            {Boolean(detail) && <Type variant="secondary">{detail}</Type>}
            {children}
          </View>
          {leading}
        </View>
        {trailing ?? (!control && <Icon name="chevron-right" />)}
      </Tap>
      {control}
    </View>
  );
}

/** The band that heads a group of rows. */
export function ListBand({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <Type variant="tag" role="heading" style={styles.bandTitle}>
        {title}
      </Type>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colours, cramped }) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colours.hairline,
  },
  main: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.md,
  },
  alone: { paddingRight: space.sm },
  // Reversed, so that the title is read first although `leading` is seen first.
  body: cramped
    ? {
        flex: 1,
        flexDirection: 'column-reverse',
        alignItems: 'flex-start',
        gap: space.xs,
      }
    : {
        flex: 1,
        flexDirection: 'row-reverse',
        alignItems: 'center',
        gap: space.md,
      },
  words: cramped ? { alignSelf: 'stretch' } : { flex: 1 },
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    backgroundColor: colours.hairline,
  },
  bandTitle: { flexGrow: 1, flexShrink: 1 },
}));
