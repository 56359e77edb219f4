import type { Guide } from '../Guide';
import { Entry } from './Entry';
import { fieldsOf, listingsOf, type Listing, type ListingKind } from './fields';
import { LabelList } from './LabelList';
import { nearMissIn, rankLabel } from './labels';
import { parseQuery, type Query, type Term } from './query';
import { Ranking } from './Ranking';
import { RANK, bestOfItsSort } from './ranks';
import { SHORTEST_TYPO_LENGTH, endWithTypo } from './typos';
import { WordIndex } from './WordIndex';

/** Each group is best first. */
export interface SearchResults {
  /** The query as it was understood, for `explain`. */
  query: Query;
  /** The kinds that were found, the one with the best match first. */
  kinds: ListingKind[];
  exhibitor: Entry[];
  activity: Entry[];
  facility: Entry[];
}

/** With this many true matches, only a whole name is worth a near miss. */
const ENOUGH_MATCHES = 10;
const MOST_RESPELT_WORDS = 3;
const CHARACTERS_PER_SLICE = 6000;

/** Searches one version of the guide. */
export class SearchIndex {
  private readonly listings: Listing[];
  private readonly entries: Entry[] = [];
  private readonly words = new WordIndex();
  private readonly names = new LabelList();
  private readonly sites = new LabelList();

  constructor(private readonly guide: Guide) {
    this.listings = listingsOf(guide);
  }

  /** Indexes a few milliseconds' worth of the guide. False once it is done. */
  buildSlice(): boolean {
    for (let read = 0; read < CHARACTERS_PER_SLICE;) {
      const position = this.entries.length;
      const listing = this.listings[position];
      if (!listing) {
        return false;
      }
      const entry = new Entry(position, listing, fieldsOf(listing, this.guide));
      this.entries.push(entry);
      this.words.add(entry);
      this.names.add(entry.names);
      this.sites.add(entry.sites);
      read += entry.text.length;
    }
    return true;
  }

  /** Null when the text is too short. First finishes the index, if need be. */
  search(text: string): SearchResults | null {
    const query = parseQuery(text);
    if (!query) {
      return null;
    }
    while (this.buildSlice()) {}
    const ranking = new Ranking(this.entries.length);
    [this.names, this.sites].forEach((labels) =>
      labels
        .containing(query.letters)
        .forEach((it) => ranking.offer(it.position, rankLabel(it, query))),
    );
    this.rankTerms(query.terms, ranking, 0);
    if (
      ranking.size < ENOUGH_MATCHES &&
      query.letters.length > SHORTEST_TYPO_LENGTH
    ) {
      this.rankNearNames(query, ranking);
      query.terms = this.rankRespelt(query.terms, ranking);
    } else if (query.literal === null) {
      this.rankNearWholeNames(query, ranking);
    }
    return this.group(query, ranking);
  }

  private group(query: Query, ranking: Ranking): SearchResults {
    const groups: Record<ListingKind, Entry[]> = {
      exhibitor: [],
      activity: [],
      facility: [],
    };
    ranking.forEachBestFirst((position) => {
      const entry = this.entries[position];
      groups[entry.listing.kind].push(entry);
    });
    // Most people who type "tractor" want the dealers, not the tractor pull.
    const strength = (kind: ListingKind): number => {
      const rank = ranking.rankOf(groups[kind][0].position);
      return kind === 'exhibitor' ? bestOfItsSort(rank) : rank;
    };
    const kinds = (Object.keys(groups) as ListingKind[])
      .filter((kind) => groups[kind].length > 0)
      .sort((a, b) => strength(a) - strength(b));
    return { query, kinds, ...groups };
  }

  private rankTerms(terms: Term[], ranking: Ranking, penalty: number): void {
    if (terms.length === 0) {
      return;
    }
    this.words.entriesWith(terms[0]).forEach((entries) =>
      entries.forEach((entry) => {
        if (ranking.rankOf(entry.position) > penalty + RANK.wordStart) {
          ranking.offer(entry.position, penalty + entry.rankTerms(terms));
        }
      }),
    );
  }

  private rankNearNames(query: Query, ranking: Ranking): void {
    this.names.nearlyContaining(query.letters).forEach((label) => {
      const miss = nearMissIn(label, query);
      if (miss) {
        ranking.offer(label.position, miss.rank);
      }
    });
  }

  private rankNearWholeNames({ letters }: Query, ranking: Ranking): void {
    this.names.aboutAsLongAs(letters).forEach((label) => {
      if (endWithTypo(letters, label.letters) === label.letters.length) {
        ranking.offer(label.position, RANK.wholeButForATypo);
      }
    });
  }

  /**
   * Tries other spellings of the words that the guide lacks or, when nothing
   * has been found, of every word. Gives the terms that it tried.
   */
  private rankRespelt(terms: Term[], ranking: Ranking): Term[] {
    const unknown = terms.filter((term) => !this.words.knows(term));
    const suspects = unknown.length + ranking.size === 0 ? terms : unknown;
    if (suspects.length === 0 || suspects.length > MOST_RESPELT_WORDS) {
      return terms;
    }
    const respelt = terms.map((term) =>
      suspects.includes(term) ? this.words.respell(term) : term,
    );
    this.rankTerms(respelt, ranking, RANK.nearMiss);
    return respelt;
  }
}
