import { useEffect, useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { IconButton } from '../../../components/IconButton';
import {
  TOUCH_TARGET,
  radius,
  space,
  themedStyles,
  useTheme,
} from '../../../theme';
import { glide } from '../../../theme/motion';

interface Props {
  /** Told 0 when the sheet goes. It must keep its identity. */
  onHeight(height: number): void;
  onClose(): void;
  children: ReactNode;
}

const RISE = 160;
const RISE_MS = 220;
const PULL_TO_CLOSE = 48;

/** Rises from the foot of the map, and can be pulled down again by its top. */
export function Sheet({ onHeight, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const duration = useTheme().reducedMotion ? 0 : RISE_MS;
  const [drop] = useState(() => new Animated.Value(RISE));
  const pull = usePanGesture({
    onUpdate: ({ translationY }) => drop.setValue(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) =>
      translationY > PULL_TO_CLOSE ? onClose() : glide(drop, 0, duration),
  });

  useEffect(() => {
    glide(drop, 0, duration);
    return () => onHeight(0);
  }, [drop, duration, onHeight]);

  return (
    <Animated.View
      style={[styles.sheet, { transform: [{ translateY: drop }] }]}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      {children}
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
}

const useStyles = themedStyles(({ colours }) => ({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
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
  close: { position: 'absolute', top: space.sm, right: 0 },
}));
