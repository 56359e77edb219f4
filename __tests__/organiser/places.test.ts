import { strToU8, zipSync } from 'fflate';
import { isInside } from '../../src/domain/geo';
import {
  kml,
  Office,
  pin,
  placemark,
  PLACEMARKS,
  plot,
  PLOTS,
  polygon,
  ring,
  saying,
} from './office';

const exhibitorAt = (cells, files = {}) =>
  new Office({
    'Exhibitors.csv': [
      ['Name', 'Site', 'Latitude', 'Longitude'],
      ['Hay', ...cells],
    ],
    ...files,
  });
const planWith = (...content) => ({
  'Plan.kml': kml(...PLACEMARKS, ...content),
});

describe('typed coordinates', () => {
  test.each([
    ['-35.1025', '147.005'],
    ['35° 6\'9.00"S', '147° 0\'18.00"E'],
    ['S35 06.150', 'E147 00.300'],
    ['35.1025° S', '147.005° E'],
    ['-35.1025, 147.005', ''],
    ['35°06′09″S 147°00′18″E', ''],
  ])('%s and %s win over the site', (lat, lng) => {
    expect(exhibitorAt(['A1', lat, lng]).build().exhibitors).toMatchObject([
      { lat: -35.1025, lng: 147.005 },
    ]);
  });

  test.each([
    [
      '35.1',
      '147',
      'is missing the minus sign of its latitude. Write -35.1, 147.',
    ],
    [
      '147',
      '-35.1',
      'has its latitude and longitude swapped. Write -35.1, 147.',
    ],
    ['147', '35.1', 'is swapped and is missing a minus sign'],
    ['-35.1', '-147', 'column D (Longitude)'],
    ['-35.1', '', 'is only half of a position'],
    ['', '147', '(Latitude): is empty'],
    ['1e999', '147', 'is not a coordinate'],
    ['6115866', '147', 'is not a coordinate'],
  ])('%j and %j are refused, with or without a plan', (lat, lng, message) => {
    expect(exhibitorAt(['', lat, lng]).problems()).toEqual(saying(message));
    expect(
      exhibitorAt(['', lat, lng], { 'Plan.kml': null }).problems(),
    ).toEqual(saying(message));
  });

  test('a slipped digit is refused rather than stretching the map', () => {
    expect(exhibitorAt(['', '-35.2', '147']).problems()).toEqual(
      saying('is 11 km from the rest of the event'),
    );
  });

  test('one point is enough for bounds and a centre', () => {
    const { mapBounds, siteCentre } = exhibitorAt(['', '-35.1', '147'], {
      'Plan.kml': null,
    }).build();
    expect(siteCentre).toEqual(plot(0));
    expect(mapBounds).toEqual({
      minLat: -35.101,
      minLng: 146.999,
      maxLat: -35.099,
      maxLng: 147.001,
    });
  });
});

describe('a row without coordinates', () => {
  test.each([
    ['A2', 2],
    ['a-02', 2],
    ['Site A 2', 2],
    ['A1-3', 2],
    ['A1 – A3', 2],
    ['M12–14', 6],
    ['M13', 6],
    ['the wool pavilion', 5],
    ['Wool Pavilion 12', 5],
    ['Wool Pavilion, stand 3', 5],
  ])('at %s is placed by the plan', (site, n) => {
    expect(exhibitorAt([site]).build().exhibitors).toMatchObject([
      { siteNumber: site, ...plot(n) },
    ]);
  });

  test.each(['A1, A3', 'A3 & 1', 'A1/A3', 'A1\nA3'])(
    'at %j has two sites',
    (site) => {
      expect(exhibitorAt([site]).build().exhibitors).toMatchObject([
        {
          siteNumber: 'A1',
          ...plot(1),
          otherSites: [{ siteNumber: 'A3', ...plot(3) }],
        },
      ]);
    },
  );

  test.each([
    ['A12', '(Site): "A12" cannot be located. Use'],
    ['A1, Z9', 'cannot be located'],
    ['A1-30', 'cannot be located'],
    ['Wool Pavillion', 'Did you mean "Wool Pavilion"?'],
    ['', 'is empty, so "Hay" cannot be located'],
  ])('at %j is refused', (site, message) => {
    expect(exhibitorAt([site]).problems()).toEqual(saying(message));
  });

  test('is placed by a shape, an exhibitor or a facility, and last by its host', () => {
    const { activities, facilities, exhibitors, notes } = new Office({
      'Exhibitors.csv':
        'Name,Site,Lat,Long\nMulga Ag,A1\nHay,Z9,-35.1,147.009\nPies,Food Court\nWool,Z9',
      'Facilities.csv':
        'Name,Type,Site\nFood Court,Food,Mulga Ag\nWool Pavilion,Info,',
      'Activities.csv':
        'Title,Start,Location,Host\na,Tue 9am,Main Arena,Mulga Ag\nb,Tue 9am,Hay stand\nc,Tue 9am,Site Z9\nd,Tue 9am,Food court\ne,Tue 9am,Out the back,mulga ag\nf,Tue 9am,,Hay\ng,Tue 9am,Main Arena (north end)',
    }).build();
    expect(exhibitors).toMatchObject([9, 1, 1, 9].map(plot));
    expect(facilities).toMatchObject([1, 5].map(plot));
    expect(activities).toMatchObject([0, 9, 9, 1, 1, 9, 0].map(plot));
    expect(activities[5]).toMatchObject({
      locationName: 'Hay',
      hostExhibitorId: 'hay',
    });
    expect(notes).toEqual(
      saying('"Out the back" names no known place', 'was placed at Main Arena'),
    );
  });

  test('is not placed by a name that several places share, unless it asks for every one', () => {
    const plan = planWith(
      placemark('toilet', pin(plot(8))),
      placemark('Toilet ', pin(plot(9))),
    );
    const office = new Office({
      ...plan,
      'Facilities.csv': 'Name,Type,Site\nToilets,Toilet,toilet',
    });
    expect(office.problems()).toEqual(
      saying('"toilet" is the name of 2 different places'),
    );
    const { facilities } = office
      .save({ 'Facilities.csv': 'Name,Type,Site\nToilets,Toilet,every toilet' })
      .build();
    expect(facilities.map(({ lng }) => lng).sort()).toEqual([147.008, 147.009]);
    office.save({
      'Activities.csv': 'Title,Start,Location\nTour,Tue 9am,Toilets',
    });
    expect(office.problems()).toEqual(saying('has no single position'));
  });

  test('an outline and the pin that labels it are one place', () => {
    const plan = planWith(
      placemark('A2', pin({ lat: -35.10005, lng: 147.002 })),
    );
    expect(exhibitorAt(['A2'], plan).build().exhibitors).toMatchObject([
      plot(2),
    ]);
  });
});

describe('the site plan', () => {
  const geoJson = (position = (it) => it) =>
    JSON.stringify({
      type: 'FeatureCollection',
      features: PLOTS.map((Name, n) => ({
        type: 'Feature',
        properties: { Name, owner: 'private' },
        geometry: { type: 'Polygon', coordinates: [ring(n).map(position)] },
      })),
    });
  const planFrom = (name, file) =>
    new Office({ 'Plan.kml': null, [name]: file });

  test('is the same from KML, KMZ and GeoJSON, and lies within the bounds', () => {
    const { sitePlan, mapBounds } = new Office().build();
    const kmz = zipSync({
      'doc.kml': strToU8(kml(...PLACEMARKS).replace(/,-/g, ', -')),
    });
    expect(planFrom('Grounds.KMZ', kmz).build().sitePlan).toEqual(sitePlan);
    expect(planFrom('Grounds.geojson', geoJson()).build().sitePlan).toEqual(
      sitePlan,
    );
    expect(planFrom('Grounds.json', geoJson()).build().sitePlan).toEqual(
      sitePlan,
    );
    expect(PLOTS.every((_, n) => isInside(plot(n), mapBounds))).toBe(true);
  });

  test('takes each shape’s kind from its data, its name or its folder', () => {
    const line =
      '<LineString><coordinates>147,-35.1 147.001,-35.1</coordinates></LineString>';
    const folder = (name, ...content) =>
      `<Folder><name>${name}</name>${content.join('')}</Folder>`;
    const { sitePlan } = new Office(
      planWith(
        folder(
          'Site plan',
          folder('Car parks', placemark('P1', polygon(8))),
          folder(
            'Block C',
            placemark('C 1', polygon(9)),
            placemark('Block C', polygon(9)),
          ),
          placemark('Lawn', polygon(10)),
        ),
        placemark('Untitled Path', line),
        placemark('2027-03-17 18:56:43', line),
        placemark('Boundary fence', line),
        placemark('Creek Road', line),
        placemark('Shed 1', polygon(14)),
        placemark('Gate 2', pin(plot(15))),
        placemark(
          'Big Top',
          `<ExtendedData><Data name="Kind"><value>Building</value></Data></ExtendedData>${polygon(11)}`,
        ),
        placemark(
          'Dams',
          `<MultiGeometry>${polygon(12)}${polygon(13)}${pin(plot(12))}</MultiGeometry>`,
        ),
      ),
    ).build();
    expect(
      sitePlan.features.map(({ properties: it }) => `${it.name}: ${it.kind}`),
    ).toEqual([
      'Main Arena: arena',
      'A1: site',
      'A2: site',
      'A3: site',
      'B7: site',
      'Wool Pavilion: building',
      'M12-14: site',
      'P1: parking',
      'C 1: site',
      'Block C: block',
      'Lawn: other',
      'undefined: lane',
      'undefined: lane',
      'Boundary fence: boundary',
      'Creek Road: lane',
      'Shed 1: building',
      'Gate 2: label',
      'Big Top: building',
      'Dams: water',
      'Dams: label',
    ]);
    expect(sitePlan.features.at(-2).geometry.type).toBe('MultiPolygon');
  });

  test('says which placemarks it left out', () => {
    const { sitePlan, notes } = new Office(
      planWith(
        placemark('Home', pin({ lat: -34, lng: 151 })),
        placemark('Idea', ''),
      ),
    ).build();
    expect(sitePlan.features).toHaveLength(PLOTS.length);
    expect(notes).toEqual(
      saying('1 placemark ("Idea")', '1 placemark ("Home")'),
    );
  });

  test.each([
    [
      'Plan.kml',
      kml(...PLACEMARKS).slice(0, -30),
      'cannot be read as a Google Earth file',
    ],
    ['Plan.kml', kml(), 'has no points, lines or polygons'],
    ['Plan.kmz', 'not a zip', 'cannot be read as a Google Earth file'],
    ['Plan.geojson', geoJson().slice(0, -1), 'is not complete JSON'],
    ['Plan.geojson', '[]', 'is not a GeoJSON FeatureCollection'],
    [
      'Plan.geojson',
      geoJson((it) => it.reverse()),
      'with each longitude before its latitude',
    ],
  ])(
    'a broken %s is one problem, not one for every row (%#)',
    (name, file, message) => {
      expect(planFrom(name, file).problems()).toEqual(saying(message));
    },
  );
});
