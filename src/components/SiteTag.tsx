import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '../theme';
import { Type } from './Type';

interface Props {
  siteNumber: string;
  /** Gives every tag of a list one width, so that the names line up. */
  inList?: boolean;
}

export function SiteTag({ siteNumber, inList }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tag, inList && styles.inList]}>
      <Type variant="tag" centred>
        {siteNumber || '–'}
      </Type>
    </View>
  );
}

const useStyles = themedStyles(({ colours, cramped, totalScale }) => ({
  tag: {
    maxWidth: '100%',
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colours.straw,
    backgroundColor: colours.wheatTop,
  },
  inList: cramped ? {} : { width: 66 * totalScale, paddingHorizontal: 2 },
}));
