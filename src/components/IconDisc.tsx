import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BadgeLook } from '../theme/facilities';
import { Icon } from './Icon';

/** A kind of place as its map pin shows it. */
export function IconDisc({ icon, colour }: BadgeLook): ReactNode {
  return (
    <View style={[styles.disc, { backgroundColor: colour }]}>
      <Icon name={icon} size={22} colour="onBadge" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 36,
    height: 36,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
