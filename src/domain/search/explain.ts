import type { Entry, Label } from './Entry';
import type { Field, FieldName } from './fields';
import { TracedText, type Highlighted, type Stretch } from './highlight';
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

function highlightTerms(text: string, terms: readonly Term[]): Highlighted {
  const traced = new TracedText(text);
  return traced.highlight(terms.flatMap((term) => traced.findTerm(term)));
}

function reasonIn({ name, values }: Field, terms: readonly Term[]): Reason {
  const matching = values
    .map((value) => highlightTerms(value, terms))
    .filter((pieces) => pieces.length > 1)
    .slice(0, MOST_VALUES);
  return {
    field: name,
    values: name === 'description' ? matching.map(excerpt) : matching,
  };
}

/** Where a label's match cannot be pointed at, all of it is marked. */
function highlightLabel(label: Label, query: Query): Highlighted {
  const traced = new TracedText(label.text);
  const phrase = label.implied ? [] : traced.findPhrase(query);
  const pieces =
    phrase.length > 0
      ? traced.highlight(phrase)
      : highlightTerms(label.text, label.implied ? [] : query.terms);
  return pieces.length > 1 ? pieces : ['', label.text, ''];
}

function explainTerms(entry: Entry, terms: readonly Term[]): Explanation {
  const needed = terms.map((term) => entry.bestFieldFor(term));
  return {
    name: highlightTerms(entry.names[0].text, terms),
    reasons: entry.fields
      .filter((_, place) => place > 0 && needed.includes(place))
      .map((field) => reasonIn(field, terms)),
  };
}

function explainNearMiss(name: Label, query: Query): Explanation {
  const miss = nearMissIn(name, query);
  const meant: Stretch[] = miss ? [[miss.start, miss.end]] : [];
  return { name: new TracedText(name.text).highlight(meant), reasons: [] };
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
