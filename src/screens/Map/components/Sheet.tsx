import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { IconButton } from '../../../components/IconButton';
import type { LatLng } from '../../../domain/geo';
import { useMap } from '../../../hooks/useStores';
import {
  TOUCH_TARGET,
  radius,
  space,
  themedStyles,
  useTheme,
} from '../../../theme';
import { glide } from '../../../theme/motion';

interface Props {
  /** The point that it is about, which the map keeps in view above it. */
  below?: LatLng;
  /** Otherwise the children bring their own list. */
  scroll?: boolean;
  onClose(): void;
  children: ReactNode;
}

const RISE = 160;
const RISE_MS = 220;
const PULL_TO_CLOSE = 48;

/** Rises from the foot of the map, and can be pulled down again by its top. */
export const Sheet = observer(function Sheet({
  below,
  scroll,
  onClose,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const duration = useTheme().reducedMotion ? 0 : RISE_MS;
  const { camera } = useMap();
  const [height, setHeight] = useState(0);
  const [drop] = useState(() => new Animated.Value(RISE));
  const pull = usePanGesture({
    onUpdate: ({ translationY }) => drop.setValue(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) =>
      translationY > PULL_TO_CLOSE ? onClose() : glide(drop, 0, duration),
  });

  useEffect(() => glide(drop, 0, duration), [drop, duration]);
  useEffect(() => {
    if (height > 0) {
      camera.cover(height, below);
    }
    return () => camera.cover(0);
  }, [below, camera, camera.frame.height, height]);

  return (
    <Animated.View
      style={[styles.sheet, { transform: [{ translateY: drop }] }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {scroll ? (
        <ScrollView tabIndex={0} alwaysBounceVertical={false}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      <GestureDetector gesture={pull}>
        <View collapsable={false} style={styles.grip}>
          <View style={styles.handle} />
        </View>
      </GestureDetector>
      <IconButton
        icon="close"
        label="Close"
        onPress={onClose}
        style={styles.close}
      />
    </Animated.View>
  );
});

const useStyles = themedStyles(({ colours }) => ({
  sheet: {
    position: 'absolute',
    // Its sides and foot tuck under the map's own outline.
    left: -1,
    right: -1,
    bottom: -1,
    borderWidth: 1,
    borderColor: colours.straw,
    maxHeight: '80%',
    paddingTop: space.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.paper,
    boxShadow: `0 -2px 10px ${colours.shadow}`,
  },
  grip: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: TOUCH_TARGET,
    alignItems: 'center',
    paddingTop: space.sm,
  },
  handle: {
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colours.straw,
  },
  close: {
    position: 'absolute',
    top: space.sm,
    right: 0,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colours.paper,
  },
}));
