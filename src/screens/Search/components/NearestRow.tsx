import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import {
  FACILITY_LABELS,
  type FacilityType,
} from '../../../domain/facilityTypes';
import { space } from '../../../theme';

interface Props {
  type: FacilityType;
  onPress(): void;
}

export function NearestRow({ type, onPress }: Props): ReactNode {
  return (
    <Button
      kind="main"
      icon="map-marker-radius-outline"
      label={`${FACILITY_LABELS[type]} near me`}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { margin: space.sm },
});
