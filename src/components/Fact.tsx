import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Type } from './Type';

interface Props {
  icon: IconName;
  words: string;
}

/** A line of text led by an icon; nothing when there are no words. */
export function Fact({ icon, words }: Props): ReactNode {
  return (
    Boolean(words) && (
      <View style={styles.fact}>
        <Icon name={icon} size={22} colour="gumDeep" />
        <Type style={styles.words}>{words}</Type>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
