import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { MARK } from '../assets/brand/mark';
import { space } from '../theme';
import { Type } from './Type';

const SIDE = 88;

/** The app's icon and name, with a line under them. */
export function BrandMark({ caption }: { caption: string }): ReactNode {
  const { size, cornerRadius, ground, paths } = MARK;
  return (
    <View style={styles.brand}>
      <View aria-hidden>
        <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
          <Rect width={size} height={size} rx={cornerRadius} fill={ground} />
          {paths.map((path) => (
            <Path key={path.d} {...path} />
          ))}
        </Svg>
      </View>
      <Type variant="title" role="heading" style={styles.name}>
        Headland
      </Type>
      <Type centred>{caption}</Type>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', padding: space.md },
  name: { marginTop: space.md },
});
