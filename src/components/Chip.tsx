import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { radius, space, themedStyles, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Type } from './Type';

interface Props extends TapProps {
  /** `radio` for one of several, `checkbox` for a toggle, `button` for neither. */
  role?: 'radio' | 'checkbox' | 'button';
  selected?: boolean;
  icon?: IconName;
  iconOnly?: boolean;
}

/** Points between the strip's left edge and the initially selected chip. */
const SELECTED_CHIP_OFFSET = 120;

const RevealContext = createContext<
  ((event: LayoutChangeEvent) => void) | undefined
>(undefined);

export function Chip({
  role = 'radio',
  selected = false,
  icon,
  iconOnly,
  ...tap
}: Props): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'paper' : 'ink';
  const reveal = useContext(RevealContext);
  const [opensHere] = useState(role === 'radio' && selected);
  return (
    <Tap
      {...tap}
      onLayout={opensHere ? reveal : undefined}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, selected && styles.selected, tap.style]}
    >
      {icon && <Icon name={icon} size={iconOnly ? 26 : 18} colour={ink} />}
      {!iconOnly && (
        <Type variant="label" colour={ink} style={styles.label}>
          {tap.label}
        </Type>
      )}
    </Tap>
  );
}

interface GroupProps {
  label: string;
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

interface StripProps extends GroupProps {
  /** Stays at the right-hand end while the chips scroll. */
  pinned?: ReactNode;
}

/** One line of chips that scrolls sideways, out to the edges of the page. */
export function ChipStrip({
  label,
  role = 'radiogroup',
  pinned,
  children,
}: StripProps): ReactNode {
  const styles = useStyles();
  const selectedChipOffset = useTheme().cramped
    ? space.md
    : SELECTED_CHIP_OFFSET;
  const scroller = useRef<ScrollView>(null);
  const reveal = useCallback(
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      scroller.current?.scrollTo({
        x: Math.max(0, layout.x - selectedChipOffset),
        animated: false,
      });
    },
    [selectedChipOffset],
  );
  return (
    <View style={[styles.strip, Boolean(pinned) && styles.pinning]}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={Boolean(pinned) && styles.ruled}
      >
        <View role={role} aria-label={label} style={styles.line}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </ScrollView>
      {pinned}
    </View>
  );
}

/** Chips that wrap onto as many lines as they need. */
export function ChipCloud({
  label,
  role = 'radiogroup',
  children,
}: GroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View role={role} aria-label={label} style={styles.cloud}>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.plate,
    borderWidth: 1,
    borderColor: colours.straw,
    backgroundColor: colours.paper,
  },
  selected: { borderColor: colours.gumDeep, backgroundColor: colours.gumDeep },
  label: { flexShrink: 1 },
  strip: { flexDirection: 'row', gap: space.sm, marginHorizontal: -space.md },
  pinning: { marginRight: 0 },
  line: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md },
  ruled: { borderRightWidth: 1, borderColor: colours.straw },
  cloud: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));
