import type { Facility } from '../../src/domain/bundle/schema';
import type { Draft } from '../ids/rules';
import type { Placer } from '../places/Placer';
import type { HeadingOf } from '../sheets/layout';
import type { Row } from '../sheets/Row';
import { parseFacilityTypes, parseYesNo } from '../values/words';

const ACCESSIBLE_TYPE = /^(accessible|disabled|wheelchair)\b/i;

/** A facility for each type that the row names, at each of its places. */
export function readFacilities(
  row: Row<HeadingOf<'Facilities'>>,
  placer: Placer,
): Draft<Facility>[] {
  const name = row.need('Name', 'the facility’s name').text('Name');
  const types = row
    .need('Type', 'a type such as Toilets')
    .read('Type', parseFacilityTypes);
  const accessible =
    row.read('Accessible', parseYesNo) ??
    (ACCESSIBLE_TYPE.test(row.text('Type')) || undefined);
  const [id, note] = [row.text('Id'), row.paragraphs('Note') || null];
  return placer.facility(row).flatMap((place) =>
    (types ?? []).map((type) => ({
      row,
      record: { id, type, name, ...place, note, accessible },
    })),
  );
}
