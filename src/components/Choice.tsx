import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Chip, ChipCloud } from './Chip';
import { Type } from './Type';

interface Props<T> {
  label: string;
  options: readonly (readonly [value: T, label: string])[];
  value: T;
  onChange(value: T): void;
}

/** A labelled choice of one from a few. */
export function Choice<T>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactNode {
  return (
    <View style={styles.choice}>
      <Type variant="strong">{label}</Type>
      <ChipCloud label={label}>
        {options.map(([option, words]) => (
          <Chip
            key={words}
            label={words}
            selected={option === value}
            onPress={() => onChange(option)}
            style={[styles.option, options.length > 4 && styles.inThrees]}
          />
        ))}
      </ChipCloud>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: space.xs },
  option: { flexGrow: 1 },
  inThrees: { minWidth: '30%' },
});
