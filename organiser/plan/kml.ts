import { kmlWithFolders, type Folder, type Root } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { unzipSync } from 'fflate';
import { checkZip, decodeText } from '../files/bytes';
import { refuse, refusingAs } from '../userError';

/** One thing drawn in a plan, unchecked, and the folders that it is in. */
export interface Placemark {
  properties: Record<string, unknown>;
  geometry?: unknown;
  /** Innermost first. */
  folders: string[];
}

const UNREADABLE =
  'cannot be read as a Google Earth file. In Google Earth, right-click the plan’s folder and choose Save Place As.';

function placemarksIn(node: Root | Folder, folders: string[]): Placemark[] {
  return node.children.flatMap((child) =>
    child.type === 'folder'
      ? placemarksIn(child, [String(child.meta.name ?? ''), ...folders])
      : {
          properties: child.properties ?? {},
          // An overlaid picture or a link comes with a box that nobody drew.
          geometry: child.properties?.['@geometry-type']
            ? null
            : child.geometry,
          folders,
        },
  );
}

export function readKml(bytes: Uint8Array): Placemark[] {
  const text = decodeText(bytes).trim();
  return refusingAs(UNREADABLE, () => {
    // A fatal error throws; lesser ones, such as a bare "&", are forgiven.
    const document = new DOMParser({ onError: () => {} }).parseFromString(
      text,
      'text/xml',
    );
    // A copy, since the live list would be searched for again after each edit.
    for (const list of [...document.getElementsByTagName('coordinates')]) {
      // Google Earth allows "147.0, -35.1", which the converter would drop.
      list.textContent = (list.textContent ?? '').replace(/,\s+/g, ',');
    }
    return placemarksIn(kmlWithFolders(document), []);
  });
}

export function readKmz(bytes: Uint8Array): Placemark[] {
  checkZip(bytes, UNREADABLE);
  const files = Object.values(
    refusingAs(UNREADABLE, () =>
      unzipSync(bytes, {
        filter: ({ name }) => /^(?!__MACOSX).*\.kml$/i.test(name),
      }),
    ),
  );
  return files.length > 0 ? files.flatMap(readKml) : refuse(UNREADABLE);
}
