import { useContext, useRef, useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { TOUCH_TARGET, radius, space, themedStyles, useTheme } from '../theme';
import { FocusedFieldContext } from './FormScroll';
import { Type, useTypeProps } from './Type';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
}

/** A text input with its label above it, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  onBlur,
  ...input
}: Props): ReactNode {
  const styles = useStyles();
  const { colours, scheme } = useTheme();
  const type = useTypeProps('body');
  const [focused, setFocused] = useState(false);
  const box = useRef<View>(null);
  const keepInView = useContext(FocusedFieldContext);
  return (
    <View ref={box} collapsable={false} style={styles.field}>
      <Type variant="strong">{label}</Type>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        keyboardAppearance={scheme}
        placeholderTextColor={colours.inkMuted}
        onFocus={() => {
          setFocused(true);
          keepInView(box.current);
        }}
        onBlur={(event) => {
          setFocused(false);
          keepInView(null);
          onBlur?.(event);
        }}
        {...input}
        {...type}
        style={[
          type.style,
          styles.input,
          input.multiline && styles.tall,
          focused && styles.focused,
          Boolean(error) && styles.wrong,
        ]}
      />
      {Boolean(error ?? hint) && (
        <Type
          variant="secondary"
          colour={error ? 'danger' : 'inkMuted'}
          aria-live={error ? 'polite' : 'off'}
        >
          {error ?? hint}
        </Type>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  field: { gap: space.xs },
  input: {
    minHeight: TOUCH_TARGET,
    padding: space.md,
    borderRadius: radius.plate,
    borderWidth: 1,
    borderColor: colours.straw,
    backgroundColor: colours.paper,
  },
  tall: { minHeight: 116, maxHeight: 200, textAlignVertical: 'top' },
  focused: {
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineOffset: -1,
    outlineColor: colours.gumDeep,
  },
  wrong: { borderColor: colours.danger, outlineColor: colours.danger },
}));
