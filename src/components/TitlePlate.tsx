import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import { IconButton } from './IconButton';
import { Type } from './Type';

export interface TitlePlateProps {
  /** Words, or something to take their place, such as the search field. */
  title: ReactNode;
  onBack?(): void;
  /** Icon buttons for the right-hand end. */
  actions?: ReactNode;
}

export function TitlePlate({
  title,
  onBack,
  actions,
}: TitlePlateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.plate, !onBack && styles.indented]}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      {typeof title === 'string' ? (
        <Type variant="plate" role="heading" style={styles.title}>
          {title}
        </Type>
      ) : (
        title
      )}
      {actions}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  plate: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.md,
    borderRadius: radius.plate,
    borderWidth: 2,
    borderColor: colours.straw,
    backgroundColor: colours.gum,
  },
  indented: { paddingLeft: space.md },
  title: { flex: 1, paddingHorizontal: 2 },
}));
