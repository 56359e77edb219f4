import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Type } from '../../../components/Type';
import { TOUCH_TARGET, space } from '../../../theme';

interface TitleProps {
  title: string;
  detail?: string;
}

export function SheetTitle({ title, detail }: TitleProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Type
        variant="heading"
        role="heading"
        aria-live="polite"
        style={styles.title}
      >
        {title}
      </Type>
      {Boolean(detail) && <Type variant="secondary">{detail}</Type>}
    </View>
  );
}

/** A title and what follows it, which scroll together when the text is large. */
export function SheetBody({
  children,
  ...title
}: TitleProps & { children?: ReactNode }): ReactNode {
  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false}>
      <SheetTitle {...title} />
      <View style={styles.body}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  title: { marginRight: TOUCH_TARGET - space.md },
  body: { gap: space.sm, padding: space.md, paddingTop: 0 },
});
