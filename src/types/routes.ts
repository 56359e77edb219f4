import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FacilityType } from '../domain/facilityTypes';
import type { PlaceRef } from '../domain/places';

export type TabRoutes = {
  Exhibitors: undefined;
  Map: undefined;
  Schedule: undefined;
  More: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Exhibitor: { id: string };
  Activity: { id: string };
  Facility: { id: string };
  Compass: PlaceRef;
  Nearby: { type: FacilityType } | undefined;
  Search: undefined;
  Favourites: undefined;
  Feedback: { exhibitorId: string } | undefined;
  MyFeedback: undefined;
  Spots: undefined;
  Spot: { id: string };
  /** Saves where the visitor is, or lets them place the pin by hand. */
  SaveSpot: { isCar: boolean; byHand?: boolean };
  Notices: undefined;
  Settings: undefined;
  About: undefined;
  UnknownLink: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export const DETAIL_ROUTES = {
  exhibitor: 'Exhibitor',
  activity: 'Activity',
  facility: 'Facility',
  spot: 'Spot',
} as const;
