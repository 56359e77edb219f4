import type { Facility } from '../../src/domain/bundle/schema';
import type { FacilityType } from '../../src/domain/facilityTypes';
import { slugOf } from './Copywriter';
import type { Ground } from './Ground';
import { FACILITIES } from './words/facilities';

export function makeFacilities(ground: Ground): Facility[] {
  return FACILITIES.map(([type, title, place, accessible, note]) => {
    const name = ground.nameFor(title);
    const [x, y] = place.split(' ').map(Number);
    const { lat, lng } = Number.isNaN(x)
      ? ground.letNamed(place)
      : ground.locate({ x, y });
    return {
      id: slugOf(name),
      type: type as FacilityType,
      name,
      lat,
      lng,
      note: note || null,
      ...(accessible !== '' && { accessible: true }),
    };
  });
}
