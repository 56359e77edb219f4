import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';
import { Type } from './Type';

interface Props extends ViewProps {
  tone?: Exclude<Tone, 'action'>;
  icon: IconName;
  title: string;
  hint?: string;
}

/** A message within a screen. Its children are the ways to act on it. */
export function Banner({
  tone = 'plain',
  icon,
  title,
  hint,
  children,
  style,
  ...view
}: Props): ReactNode {
  const { colours, cramped } = useTheme();
  const { ink, wash, edge } = TONES[tone];
  const look = { backgroundColor: colours[wash], borderColor: colours[edge] };
  return (
    <View aria-live="polite" {...view} style={[styles.banner, look, style]}>
      <View style={styles.message}>
        {!cramped && <Icon name={icon} colour={ink} />}
        <View style={styles.words}>
          <Type variant="strong">{title}</Type>
          {Boolean(hint) && (
            <Type variant="secondary" colour="ink">
              {hint}
            </Type>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  message: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
