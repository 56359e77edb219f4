import type { SitePlanFeature } from '../../src/domain/bundle/sitePlan';

function tag(name: string, content: string): string {
  return `<${name}>${content}</${name}>`;
}

function coordinates(positions: number[][]): string {
  return tag('coordinates', positions.map((it) => `${it.join()},0`).join(' '));
}

function geometryOf({ geometry }: SitePlanFeature): string {
  switch (geometry.type) {
    case 'Point':
      return tag('Point', coordinates([geometry.coordinates]));
    case 'LineString':
      return tag('LineString', coordinates(geometry.coordinates));
    case 'Polygon':
      return tag(
        'Polygon',
        tag(
          'outerBoundaryIs',
          tag('LinearRing', coordinates(geometry.coordinates[0])),
        ),
      );
    default:
      throw new Error(
        `The sample’s plan is not expected to have a ${geometry.type}`,
      );
  }
}

export function planAsKml(shapes: SitePlanFeature[]): string {
  const placemarks = shapes.map((shape) => {
    const { name, kind } = shape.properties;
    return tag(
      'Placemark',
      tag('name', `<![CDATA[${name ?? ''}]]>`) +
        tag('ExtendedData', `<Data name="kind">${tag('value', kind)}</Data>`) +
        geometryOf(shape),
    );
  });
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    ...placemarks,
    '</Document></kml>\n',
  ].join('\n');
}
