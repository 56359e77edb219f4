import { useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { Gradient } from '../../../components/Gradient';
import { Icon, type IconName } from '../../../components/Icon';
import { Tap } from '../../../components/Tap';
import { Type } from '../../../components/Type';
import { spoken } from '../../../domain/text';
import { glide, radius, space, themedStyles, useTheme } from '../../../theme';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  /** For a tile that acts in place rather than opening a screen. */
  trailing?: IconName;
  busy?: boolean;
  onPress(): void;
}

export function MenuTile({
  icon,
  title,
  detail,
  trailing = 'chevron-right',
  busy,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const { cramped, reducedMotion } = useTheme();
  const [scale] = useState(() => new Animated.Value(1));
  return (
    <Animated.View style={[styles.lift, { transform: [{ scale }] }]}>
      <Tap
        label={spoken(title, detail)}
        aria-busy={busy}
        onPress={onPress}
        onPressIn={() => glide(scale, reducedMotion ? 1 : 0.97, 80)}
        onPressOut={() => glide(scale, 1, 120)}
        style={styles.tile}
      >
        <Gradient top="wheatTop" bottom="wheat" />
        {!cramped && <Icon name={icon} size={32} />}
        <View style={styles.words}>
          <Type variant="heading">{title}</Type>
          <Type variant="secondary" colour="ink">
            {detail}
          </Type>
        </View>
        <Icon name={trailing} />
      </Tap>
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  lift: { borderRadius: radius.tile, boxShadow: `0 2px 4px ${colours.shadow}` },
  tile: {
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colours.straw,
    backgroundColor: colours.wheat,
  },
  words: { flex: 1 },
}));
