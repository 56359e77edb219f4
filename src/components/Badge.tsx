import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';
import { Type } from './Type';

interface Props {
  tone: Tone;
  icon?: IconName;
  label: string;
}

/** A state in a word or two, such as "On now". */
export function Badge({ tone, icon, label }: Props): ReactNode {
  const { colours } = useTheme();
  const { ink, wash } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colours[wash] }]}>
      {icon && (
        <Icon name={icon} size={icon === 'circle' ? 9 : 14} colour={ink} />
      )}
      <Type variant="small" colour={ink} style={styles.label}>
        {label}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginVertical: 2,
    paddingVertical: 2,
    paddingHorizontal: space.sm,
    borderRadius: 6,
  },
  label: { flexShrink: 1 },
});
