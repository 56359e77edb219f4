import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Type } from './Type';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** The way out: one or two buttons. */
  children?: ReactNode;
}

/** Fills the space where content would be, and scrolls if the text is large. */
export function EmptyState({
  icon,
  title,
  hint,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      <Icon name={icon} size={64} colour="straw" />
      <Type variant="heading" role="heading" centred style={styles.words}>
        {title}
      </Type>
      {Boolean(hint) && (
        <Type centred style={styles.words}>
          {hint}
        </Type>
      )}
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  words: { maxWidth: '100%' },
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.md },
});
