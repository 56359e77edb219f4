import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTypeProps } from '../../../components/Type';
import { QUERY_LENGTH } from '../../../domain/search/query';
import { TOUCH_TARGET, useTheme } from '../../../theme';

/** Sits in the title plate, in the title's own type. */
export function QueryField(
  input: TextInputProps & { ref: Ref<TextInput> },
): ReactNode {
  const { colours, scheme, cramped } = useTheme();
  const type = useTypeProps('plate');
  return (
    <TextInput
      role="searchbox"
      aria-label="Search the guide"
      placeholder={cramped ? 'Search' : 'Search the guide'}
      placeholderTextColor={colours.inkMuted}
      cursorColor={colours.ink}
      keyboardAppearance={scheme}
      enterKeyHint="search"
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={QUERY_LENGTH.max}
      {...input}
      {...type}
      style={[type.style, styles.field]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingVertical: 0,
    paddingHorizontal: 2,
    // The plate is its outline, and the caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
