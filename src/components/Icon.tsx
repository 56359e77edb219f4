import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ReactNode } from 'react';
import { useTheme, type ColourName } from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

/** Decoration only: whatever holds an icon carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  colour = 'ink',
}: Props): ReactNode {
  const { colours } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colours[colour]}
    />
  );
});
