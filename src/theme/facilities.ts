import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { FacilityType } from '../domain/facilityTypes';

/** A white icon on a disc of `colour`, the same in light and dark. */
export interface BadgeLook {
  icon: MaterialDesignIconsIconName;
  colour: string;
}

export const FACILITY_LOOKS: Record<FacilityType, BadgeLook> = {
  food: { icon: 'silverware-fork-knife', colour: '#9A3B26' },
  drinks: { icon: 'coffee', colour: '#6B4423' },
  toilet: { icon: 'human-male-female', colour: '#24528F' },
  water: { icon: 'water', colour: '#0B7285' },
  info: { icon: 'information-variant', colour: '#4B4A9E' },
  firstAid: { icon: 'medical-bag', colour: '#0B7A3B' },
  lostChildren: { icon: 'human-male-child', colour: '#B3261E' },
  gate: { icon: 'gate', colour: '#3D3930' },
  parking: { icon: 'parking', colour: '#1F62C4' },
  shuttle: { icon: 'bus', colour: '#485C6B' },
  atm: { icon: 'currency-usd', colour: '#6B6414' },
  parentsRoom: { icon: 'baby-carriage', colour: '#A63A6E' },
};
