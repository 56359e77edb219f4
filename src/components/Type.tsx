import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { themedStyles, useTheme, type ColourName } from '../theme';
import { maxScaleOf, typeStyles, type TypeVariant } from '../theme/measures';

interface Props extends TextProps {
  variant?: TypeVariant;
  colour?: ColourName;
  centred?: boolean;
}

interface TypeProps {
  style: TextStyle[];
  maxFontSizeMultiplier: number;
}

/** The props that set a Text or TextInput in the app's type. */
export function useTypeProps(
  variant: TypeVariant,
  colour: ColourName = 'ink',
): TypeProps {
  const { textScale } = useTheme();
  return {
    style: [useVariants()[variant], useColours()[colour]],
    maxFontSizeMultiplier: Math.max(1, maxScaleOf(variant) / textScale),
  };
}

/** All of the app's text. `secondary` is muted unless given a colour. */
export function Type({
  variant = 'body',
  colour = variant === 'secondary' ? 'inkMuted' : 'ink',
  centred,
  style,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  const type = useTypeProps(variant, colour);
  return (
    <Text
      {...rest}
      {...type}
      style={[type.style, centred && styles.centred, style]}
    />
  );
}

const useVariants = themedStyles(({ textScale }) =>
  Object.fromEntries(
    Object.entries(typeStyles).map(([variant, { font, size, line }]) => {
      const scale = Math.min(textScale, maxScaleOf(variant as TypeVariant));
      const style: TextStyle = {
        fontFamily: font,
        fontSize: size * scale,
        lineHeight: line * scale,
        fontVariant: variant === 'figure' ? ['tabular-nums'] : undefined,
      };
      return [variant, style];
    }),
  ),
);

const useColours = themedStyles(({ colours }) =>
  Object.fromEntries(
    Object.entries(colours).map(([name, color]) => [name, { color }]),
  ),
);

const useStyles = themedStyles(() => ({ centred: { textAlign: 'center' } }));
