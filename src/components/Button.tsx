import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, type ColourName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Type } from './Type';

/** A screen has one `main` button at most. */
type Kind = 'main' | 'plain' | 'danger' | 'link';

interface Props extends TapProps {
  kind?: Kind;
  icon?: IconName;
}

const INK: Record<Kind | 'disabled', ColourName> = {
  main: 'onAction',
  plain: 'ink',
  danger: 'danger',
  link: 'gumDeep',
  disabled: 'inkMuted',
};

export function Button({
  kind = 'plain',
  icon,
  style,
  ...tap
}: Props): ReactNode {
  const styles = useStyles();
  const look = tap.disabled ? 'disabled' : kind;
  return (
    <Tap {...tap} style={[styles.button, styles[look], style]}>
      {icon && <Icon name={icon} size={22} colour={INK[look]} />}
      <Type variant="strong" colour={INK[look]} centred style={styles.label}>
        {tap.label}
      </Type>
    </Tap>
  );
}

/** Equal buttons side by side, or stacked when the text is large. */
export function ButtonPair({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      {Children.map(
        children,
        (child) => child && <View style={styles.half}>{child}</View>,
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours, cramped }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  main: { backgroundColor: colours.action, borderColor: colours.action },
  plain: { backgroundColor: colours.paper, borderColor: colours.straw },
  danger: { backgroundColor: colours.dangerWash, borderColor: colours.danger },
  link: { borderWidth: 0 },
  disabled: {
    backgroundColor: colours.hairline,
    borderColor: colours.hairline,
  },
  pair: { flexDirection: cramped ? 'column' : 'row', gap: space.sm },
  half: cramped ? {} : { flex: 1 },
}));
