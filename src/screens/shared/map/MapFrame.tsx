import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Frame } from '../../../map/camera';
import { radius, themedStyles } from '../../../theme';
import { mapPalettes } from '../../../theme/mapPalettes';

interface Props {
  /** Takes all the room there is, rather than a mini map's height. */
  fill?: boolean;
  onMeasure?(frame: Frame): void;
  children: ReactNode;
}

export const MINI_FRAME = { width: 296, height: 180 };

export function MapFrame({ fill, onMeasure, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.frame, fill && styles.fill]}
      onLayout={({ nativeEvent: { layout } }) =>
        // A hidden screen may be laid out with no size at all.
        layout.height > 0 && onMeasure?.(layout)
      }
    >
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colours, scheme }) => ({
  frame: {
    minHeight: MINI_FRAME.height,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.straw,
    backgroundColor: mapPalettes[scheme].boundary.fill,
  },
  fill: { flex: 1 },
}));
