import type { Entry, Label } from './Entry';
import type { Field, FieldName } from './fields';
import { TracedText, type Highlighted } from './highlight';
import { nearMissIn, rankLabel } from './labels';
import type { Query, Term } from './query';
import { RANK } from './ranks';

/** Why a result was found, for its row. */
export interface Explanation {
  name: Highlighted;
  /** The fields that hold whatever part of the query the name does not. */
  reasons: Reason[];
}

export interface Reason {
  field: FieldName;
  values: Highlighted[];
}

const MOST_VALUES = 3;
const EXCERPT = { before: 24, after: 40 };

/** Shortens long text to a few words either side of each match. */
function excerpt(pieces: Highlighted): Highlighted {
  return pieces.map((piece, index) => {
    const head = index === 0 ? 0 : piece.indexOf(' ', EXCERPT.after);
    const tail =
      index === pieces.length - 1
        ? piece.length
        : piece.lastIndexOf(' ', piece.length - EXCERPT.before) + 1;
    return index % 2 === 0 && head >= 0 && head < tail
      ? `${piece.slice(0, head)}…${piece.slice(tail)}`
      : piece;
  });
}

/** For a match that cannot be pointed at more closely. */
function highlightAll(text: string): Highlighted {
  return ['', text, ''];
}

function highlightTerms(text: string, terms: readonly Term[]): Highlighted {
  const traced = new TracedText(text);
  return traced.highlight(terms.flatMap((term) => traced.findTerm(term)));
}

function valuesMatching(
  { name, values }: Field,
  entry: Entry,
  terms: readonly Term[],
): Highlighted[] {
  const matching = values
    .map((value) => highlightTerms(value, terms))
    .filter((pieces) => pieces.length > 1);
  if (name === 'site' && matching.length === 0) {
    // The number is inside a range, or was typed with other spacing.
    const site = entry.sites.find(({ letters }) =>
      terms.some(({ typed }) => letters.includes(typed)),
    );
    return [highlightAll(site?.text ?? values[0])];
  }
  return name === 'description'
    ? matching.map(excerpt)
    : matching.slice(0, MOST_VALUES);
}

function highlightLabel(label: Label, query: Query): Highlighted {
  const traced = new TracedText(label.text);
  const phrase = label.implied ? [] : traced.findPhrase(query);
  const pieces =
    phrase.length > 0
      ? traced.highlight(phrase)
      : highlightTerms(label.text, label.implied ? [] : query.terms);
  return pieces.length > 1 ? pieces : highlightAll(label.text);
}

function explainTerms(entry: Entry, terms: readonly Term[]): Explanation {
  const needed = terms.map((term) => entry.bestFieldFor(term));
  return {
    name: highlightTerms(entry.names[0].text, terms),
    reasons: entry.fields
      .filter((_, place) => place > 0 && needed.includes(place))
      .map((field) => ({
        field: field.name,
        values: valuesMatching(field, entry, terms),
      })),
  };
}

function explainNearMiss(name: Label, query: Query): Explanation {
  const miss = nearMissIn(name, query);
  const meant =
    miss && new TracedText(name.text).highlight([[miss.start, miss.end]]);
  return { name: meant ?? highlightAll(name.text), reasons: [] };
}

/** Worked out only for the rows that are drawn, not for every result. */
export function explain(entry: Entry, query: Query): Explanation {
  const matches = (label: Label): boolean =>
    rankLabel(label, query) !== RANK.none;
  const name = entry.names.find(matches);
  if (name) {
    return { name: highlightLabel(name, query), reasons: [] };
  }
  const site = entry.sites.find(matches);
  if (site) {
    return {
      name: [entry.names[0].text],
      reasons: [{ field: 'site', values: [highlightLabel(site, query)] }],
    };
  }
  return entry.rankTerms(query.terms) === RANK.none
    ? explainNearMiss(entry.names[0], query)
    : explainTerms(entry, query.terms);
}
