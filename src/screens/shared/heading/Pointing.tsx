import { observer } from 'mobx-react-lite';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  type ReactNode,
} from 'react';
import {
  Animated,
  useAnimatedValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { turnBetween, wrap360 } from '../../../domain/geo';
import { countOf } from '../../../domain/text';
import { useHeading } from '../../../hooks/useStores';
import { glide, useTheme } from '../../../theme';

interface Props {
  /** Degrees from true north. */
  bearing: number;
  /** Names it to a screen reader, as in "Arrow at 39 degrees". */
  name?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A little longer than the wait between headings, so that motion never stops. */
const GLIDE_MILLISECONDS = 120;

/** Follows an angle the short way round, however many turns that adds up to. */
function useRotation(angle: number | null): Animated.Value {
  const { reducedMotion } = useTheme();
  const value = useAnimatedValue(angle ?? 0);
  const target = useRef(angle ?? 0);
  useEffect(() => {
    const turn = turnBetween(target.current, angle ?? target.current);
    target.current += turn;
    if (turn !== 0) {
      const duration = GLIDE_MILLISECONDS + Math.abs(turn);
      glide(value, target.current, reducedMotion ? 0 : duration);
    }
  }, [angle, reducedMotion, value]);
  return value;
}

function useTurnedStyle(
  degrees: Animated.Value,
  sign: 1 | -1,
): Animated.WithAnimatedValue<ViewStyle> {
  return useMemo(() => {
    const outputRange = ['0deg', `${sign}deg`];
    const rotate = degrees.interpolate({ inputRange: [0, 1], outputRange });
    return { transform: [{ rotate }] };
  }, [degrees, sign]);
}

const RotationContext = createContext(new Animated.Value(0));

/**
 * Keeps the top of its children pointing along a bearing as the phone turns.
 * Nothing else on a screen observes the heading, so nothing else is redrawn.
 */
export const Pointing = observer(function Pointing({
  bearing,
  name,
  style,
  children,
}: Props): ReactNode {
  const { degrees } = useHeading();
  const angle = degrees === null ? null : wrap360(bearing - degrees);
  const rotation = useRotation(angle);
  const turned = useTurnedStyle(rotation, 1);
  const spoken =
    name && angle !== null
      ? ({
          accessible: true,
          role: 'img',
          'aria-label': `${name} at ${countOf(Math.round(angle) % 360, 'degree')}`,
        } as const)
      : { 'aria-hidden': true };
  return (
    <Animated.View {...spoken} style={[style, turned]}>
      <RotationContext value={rotation}>{children}</RotationContext>
    </Animated.View>
  );
});

/** Rides round with the `Pointing` that holds it, but stays the right way up. */
export function Upright({
  style,
  children,
}: Pick<Props, 'style' | 'children'>): ReactNode {
  const turnedBack = useTurnedStyle(useContext(RotationContext), -1);
  return <Animated.View style={[style, turnedBack]}>{children}</Animated.View>;
}
