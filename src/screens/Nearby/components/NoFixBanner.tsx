import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { usePosition } from '../../../hooks/useStores';
import { space } from '../../../theme';
import { LocationHelp } from '../../shared/LocationHelp';

const TITLE = 'Location off – distances unavailable';

export const NoFixBanner = observer(function NoFixBanner(): ReactNode {
  const { allowed, asking } = usePosition();
  return (
    <View style={styles.margin}>
      {allowed || asking ? (
        <Banner
          icon="crosshairs-question"
          title={TITLE}
          hint="Finding your position. It’s quickest under open sky."
        />
      ) : (
        <LocationHelp title={TITLE} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ margin: { padding: space.sm } });
