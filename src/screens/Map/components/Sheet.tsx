import { useEffect, useState, type ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { IconButton } from '../../../components/IconButton';
import { Type } from '../../../components/Type';
import {
  TOUCH_TARGET,
  radius,
  space,
  themedStyles,
  useTheme,
} from '../../../theme';

interface Props {
  /** Told 0 when the sheet goes. It must keep its identity. */
  onHeight(height: number): void;
  onClose(): void;
  /** Turns the close button into one that goes back to the list. */
  onBack?(): void;
  children: ReactNode;
}

const RISE = 160;
const PULL_TO_CLOSE = 48;

function springUp(drop: Animated.Value): void {
  Animated.spring(drop, {
    toValue: 0,
    speed: 20,
    overshootClamping: true,
    useNativeDriver: false,
  }).start();
}

/** Rises from the foot of the map, and can be pulled down again by its top. */
export function Sheet({
  onHeight,
  onClose,
  onBack,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { reducedMotion } = useTheme();
  const [drop] = useState(() => new Animated.Value(reducedMotion ? 0 : RISE));
  const pull = usePanGesture({
    onUpdate: ({ translationY }) => drop.setValue(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) =>
      translationY > PULL_TO_CLOSE ? onClose() : springUp(drop),
  });

  useEffect(() => {
    springUp(drop);
    return () => onHeight(0);
  }, [drop, onHeight]);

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
        icon={onBack ? 'arrow-left' : 'close'}
        label={onBack ? 'Back to the list' : 'Close'}
        onPress={onBack ?? onClose}
        style={styles.close}
      />
    </Animated.View>
  );
}

interface TitleProps {
  title: string;
  detail?: string;
}

export function SheetTitle({ title, detail }: TitleProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Type
        variant="heading"
        role="heading"
        aria-live="polite"
        style={styles.title}
      >
        {title}
      </Type>
      {Boolean(detail) && <Type variant="secondary">{detail}</Type>}
    </View>
  );
}

/** A title and what follows it, which scroll together when the text is large. */
export function SheetBody({
  children,
  ...title
}: TitleProps & { children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false}>
      <SheetTitle {...title} />
      <View style={styles.body}>{children}</View>
    </ScrollView>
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
  heading: {
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  title: { marginRight: TOUCH_TARGET - space.md },
  body: { gap: space.sm, padding: space.md, paddingTop: 0 },
}));
