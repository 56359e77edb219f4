import type { ImageRequireSource } from 'react-native';
import activity from '../assets/pins/activity.png';
import activitySelected from '../assets/pins/activitySelected.png';
import atm from '../assets/pins/atm.png';
import atmSelected from '../assets/pins/atmSelected.png';
import car from '../assets/pins/car.png';
import carSelected from '../assets/pins/carSelected.png';
import crowd from '../assets/pins/crowd.png';
import drinks from '../assets/pins/drinks.png';
import drinksSelected from '../assets/pins/drinksSelected.png';
import exhibitor from '../assets/pins/exhibitor.png';
import exhibitorSelected from '../assets/pins/exhibitorSelected.png';
import firstAid from '../assets/pins/firstAid.png';
import firstAidSelected from '../assets/pins/firstAidSelected.png';
import food from '../assets/pins/food.png';
import foodSelected from '../assets/pins/foodSelected.png';
import gate from '../assets/pins/gate.png';
import gateSelected from '../assets/pins/gateSelected.png';
import info from '../assets/pins/info.png';
import infoSelected from '../assets/pins/infoSelected.png';
import lostChildren from '../assets/pins/lostChildren.png';
import lostChildrenSelected from '../assets/pins/lostChildrenSelected.png';
import parentsRoom from '../assets/pins/parentsRoom.png';
import parentsRoomSelected from '../assets/pins/parentsRoomSelected.png';
import parking from '../assets/pins/parking.png';
import parkingSelected from '../assets/pins/parkingSelected.png';
import shuttle from '../assets/pins/shuttle.png';
import shuttleSelected from '../assets/pins/shuttleSelected.png';
import spot from '../assets/pins/spot.png';
import spotSelected from '../assets/pins/spotSelected.png';
import star from '../assets/pins/star.png';
import toilet from '../assets/pins/toilet.png';
import toiletSelected from '../assets/pins/toiletSelected.png';
import water from '../assets/pins/water.png';
import waterSelected from '../assets/pins/waterSelected.png';
import type { MapImageName } from './pinLooks';

export { MAP_IMAGE_SCALE } from './pinLooks';

/** Made by `npm run assets:pins`. A map view registers all of them. */
export const MAP_IMAGES: Record<MapImageName, ImageRequireSource> = {
  activity,
  activitySelected,
  atm,
  atmSelected,
  car,
  carSelected,
  crowd,
  drinks,
  drinksSelected,
  exhibitor,
  exhibitorSelected,
  firstAid,
  firstAidSelected,
  food,
  foodSelected,
  gate,
  gateSelected,
  info,
  infoSelected,
  lostChildren,
  lostChildrenSelected,
  parentsRoom,
  parentsRoomSelected,
  parking,
  parkingSelected,
  shuttle,
  shuttleSelected,
  spot,
  spotSelected,
  star,
  toilet,
  toiletSelected,
  water,
  waterSelected,
};
