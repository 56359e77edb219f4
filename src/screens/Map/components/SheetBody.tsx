import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Type } from '../../../components/Type';
import { distanceLabel } from '../../../domain/distance';
import { metresBetween, type LatLng } from '../../../domain/geo';
import { dotted } from '../../../domain/text';
import { usePosition } from '../../../hooks/useStores';
import { TOUCH_TARGET, space } from '../../../theme';

interface Props {
  title: string;
  detail?: string;
  /** Its distance follows the detail, when the visitor's position is known. */
  at?: LatLng;
  children?: ReactNode;
}

export const SheetBody = observer(function SheetBody({
  title,
  detail,
  at,
  children,
}: Props): ReactNode {
  const { here } = usePosition();
  const line = dotted(
    detail,
    at && here ? `${distanceLabel(metresBetween(here, at))} away` : '',
  );
  return (
    <View style={styles.body}>
      <View>
        <Type
          variant="heading"
          role="heading"
          aria-live="polite"
          style={styles.title}
        >
          {title}
        </Type>
        {Boolean(line) && <Type variant="secondary">{line}</Type>}
      </View>
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  body: { gap: space.sm, padding: space.md, paddingTop: space.xs },
  title: { marginRight: TOUCH_TARGET - space.md },
});
