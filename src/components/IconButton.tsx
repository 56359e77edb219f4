import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColourName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

interface Props extends TapProps {
  icon: IconName;
  colour?: ColourName;
}

export function IconButton({ icon, colour, style, ...tap }: Props): ReactNode {
  return (
    <Tap {...tap} style={[styles.button, style]}>
      <Icon name={icon} size={26} colour={colour} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
