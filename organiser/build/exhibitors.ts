import type { Category, Exhibitor, Site } from '../../src/domain/bundle/schema';
import { groupInto } from '../../src/domain/collections';
import { dialString } from '../../src/domain/contact';
import { foldText } from '../../src/domain/text';
import type { Draft } from '../ids/rules';
import type { Placer } from '../places/Placer';
import { bySiteNumber } from '../places/sites';
import { quote } from '../report';
import type { HeadingOf } from '../sheets/layout';
import type { Row } from '../sheets/Row';
import { phonesIn, websiteIn } from '../values/contact';
import { nameKey, placeKey } from '../values/names';
import { readCategories, splitList, type Categories } from './categories';

type ExhibitorRow = Row<HeadingOf<'Exhibitors'>>;

/** What one row says. An exhibitor may have a row for each of its sites. */
interface Entry {
  row: ExhibitorRow;
  id: string;
  name: string;
  sites: Site[];
  categories: string[];
  description: string;
  keywords: string[];
  Phone?: string;
  Website?: string;
}

function readPhone(
  row: ExhibitorRow,
  inAustralia: boolean,
): string | undefined {
  const text = row.paragraphs('Phone');
  const [phone, other] = phonesIn(text, inAustralia);
  if (text && !phone) {
    row.note(
      'Phone',
      `${quote(text)} cannot be dialled, so it was left out. Type its digits, with the column formatted as Text.`,
    );
  } else if (other) {
    row.note(
      'Phone',
      `${quote(text)} has several numbers. The guide shows ${phone}.`,
    );
  }
  return phone;
}

function readWebsite(row: ExhibitorRow): string | undefined {
  const website = row.read('Website', (_, cell) => websiteIn(cell));
  if (website === null) {
    row.note(
      'Website',
      `${quote(row.text('Website'))} is not a web address such as example.com, so it was left out.`,
    );
  }
  return website ?? undefined;
}

function firstOfEach<T>(items: T[], keyOf: (item: T) => string): T[] {
  return items.length < 2
    ? items
    : [...groupInto(items, (item) => [keyOf(item)]).values()].map(
        ([first]) => first,
      );
}

/** The first row's value, with a note on any row that says otherwise. */
function agreed(
  entries: Entry[],
  heading: 'Phone' | 'Website',
): string | undefined {
  const [first, ...others] = firstOfEach(
    entries.filter((entry) => entry[heading]),
    ({ [heading]: value = '' }) => dialString(value) ?? value,
  );
  others.forEach(({ row }) =>
    row.note(
      heading,
      `differs from the same exhibitor’s in row ${first.row.number}, which the guide shows.`,
    ),
  );
  return first?.[heading];
}

function merge(rows: Entry[], categories: Categories): Draft<Exhibitor> {
  const entries = bySiteNumber(
    rows,
    (it) => `${it.sites[0].siteNumber} ${it.name} ${it.description}`,
  );
  const [site, ...otherSites] = firstOfEach(
    bySiteNumber(
      entries.flatMap(({ sites }) => sites),
      (it) => `${it.siteNumber} ${it.lat} ${it.lng}`,
    ),
    ({ siteNumber, lat, lng }) => `${placeKey(siteNumber)} ${lat} ${lng}`,
  );
  const keywords = firstOfEach(
    entries.flatMap((it) => it.keywords),
    foldText,
  );
  const descriptions = entries.flatMap((it) => it.description || []);
  const { row, id } = entries.find((it) => it.id) ?? entries[0];
  return {
    row,
    record: {
      id,
      name: entries[0].name,
      categoryIds: categories.idsIn(entries.flatMap((it) => it.categories)),
      description: firstOfEach(descriptions, foldText).join('\n\n'),
      ...site,
      otherSites: otherSites.length > 0 ? otherSites : undefined,
      keywords: keywords.length > 0 ? keywords : undefined,
      phone: agreed(entries, 'Phone'),
      website: agreed(entries, 'Website'),
    },
  };
}

/** Rows of one name are one firm, unless they have different Ids. */
function firmsAmong(namesakes: Entry[]): Entry[][] {
  const byId = groupInto(namesakes, ({ id }) => (id ? [id] : []));
  if (byId.size < 2) {
    return [namesakes];
  }
  namesakes.forEach(({ row, name }) =>
    row.need(
      'Id',
      `which ${quote(name)} this is: ${[...byId.keys()].slice(0, 10).join(' or ')}`,
    ),
  );
  return [...byId.values()];
}

export function readExhibitors(
  rows: ExhibitorRow[],
  placer: Placer,
  inAustralia: boolean,
): { drafts: Draft<Exhibitor>[]; categories: Category[] } {
  const entries = rows.map((row): Entry => ({
    row,
    id: row.text('Id'),
    name: row
      .need('Name', 'the exhibitor’s name, or delete the row')
      .text('Name'),
    sites: placer.exhibitor(row),
    categories: row.readAll('Categories', (_, { text }) => text),
    description: row.paragraphs('Description'),
    keywords: row
      .readAll('Keywords', (_, { text }) => splitList(text, /[,;|\n]/))
      .flat(),
    Phone: readPhone(row, inAustralia),
    Website: readWebsite(row),
  }));
  const categories = readCategories(entries.flatMap((it) => it.categories));
  const byName = groupInto(entries, ({ name }) =>
    name ? [nameKey(name)] : [],
  );
  return {
    drafts: [...byName.values()]
      .flatMap(firmsAmong)
      .map((firm) => merge(firm, categories)),
    categories: categories.all,
  };
}
