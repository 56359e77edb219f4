import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import { Type } from './Type';

interface FrameProps extends ViewProps {
  /** Runs on to the tab bar, with no bottom edge. */
  open?: boolean;
}

/** Outlined paper that clips what it holds: a list or a map. */
export function Frame({ open, style, ...view }: FrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      {...view}
      style={[styles.paper, styles.frame, open && styles.open, style]}
    />
  );
}

interface Props {
  title?: string;
  /** For `ListRow`s, which bring their own padding and dividers. */
  rows?: boolean;
  children: ReactNode;
}

export function Card({ title, rows, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.paper}>
      {title && (
        <Type variant="heading" role="heading" style={styles.title}>
          {title}
        </Type>
      )}
      <View style={rows ? styles.rows : styles.content}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  paper: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.straw,
    backgroundColor: colours.paper,
  },
  frame: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  open: {
    marginBottom: -space.md,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  title: {
    paddingHorizontal: space.md,
    paddingTop: space.md,
    marginBottom: -space.xs,
  },
  content: { padding: space.md, gap: space.md },
  // Tucks the last row's divider under the outline.
  rows: { marginBottom: -1 },
}));
