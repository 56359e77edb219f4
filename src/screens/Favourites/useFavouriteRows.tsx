import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListBand } from '../../components/ListRow';
import { Type } from '../../components/Type';
import type { Exhibitor } from '../../domain/bundle/schema';
import { markKey, type Note } from '../../domain/marks';
import { countOf } from '../../domain/text';
import { useFavourites, useNotes } from '../../hooks/useStores';
import { ActivityRow } from '../shared/ActivityRow';
import { KeptNote } from './components/KeptNote';
import { ListTools } from './components/ListTools';
import { VisitRow } from './components/VisitRow';
import { ChangeRow, DismissChanges } from './components/WhatChanged';

export interface Row {
  id: string;
  /** Rows of one type are recycled into each other. */
  type: string;
  element: ReactElement;
}

function row(type: string, id: string, element: ReactElement): Row {
  return { type, id: `${type} ${id}`, element };
}

function section(title: string, rows: Row[], tally = ''): Row[] {
  const band = (
    <ListBand title={title}>
      <Type variant="label">{tally}</Type>
    </ListBand>
  );
  return rows.length > 0 ? [row('band', title, band), ...rows] : [];
}

function visitRow(exhibitor: Exhibitor): Row {
  return row('visit', exhibitor.id, <VisitRow exhibitor={exhibitor} />);
}

function noteRow(note: Note, reason: string): Row {
  return row('note', markKey(note), <KeptNote note={note} reason={reason} />);
}

/** Everything on the Favourites screen, top to bottom, for an `observer`. */
export function useFavouriteRows(exhibitors: Exhibitor[]): Row[] {
  const favourites = useFavourites();
  const notes = useNotes();
  const [earlierShown, showEarlier] = useState(false);

  const changes = favourites.changed.map((change) =>
    row('change', change.favourite.id, <ChangeRow {...change} />),
  );
  const dismiss =
    changes.length > 0 ? [row('dismiss', '', <DismissChanges />)] : [];
  const tools = exhibitors.length > 0 ? [row('tools', '', <ListTools />)] : [];
  const visited = exhibitors.filter(({ id }) =>
    favourites.isVisited(id),
  ).length;
  const earlier = notes.fromOtherEvents.map((note) =>
    noteRow(note, 'From another event'),
  );
  const reveal = (
    <Button
      kind="link"
      label={`Show ${countOf(earlier.length, 'note')}`}
      onPress={() => showEarlier(true)}
    />
  );

  return [
    ...section('What changed', [...changes, ...dismiss]),
    ...section(
      'Exhibitors',
      [...tools, ...exhibitors.map(visitRow)],
      `${visited} of ${exhibitors.length} visited`,
    ),
    ...section(
      'Sessions',
      favourites.activities.map((it) =>
        row('session', it.id, <ActivityRow activity={it} />),
      ),
    ),
    ...section('Other notes', [
      ...notes.exhibitors
        .filter((it) => !exhibitors.includes(it))
        .map(visitRow),
      ...notes.unlisted.map((note) => noteRow(note, 'Left the guide')),
    ]),
    ...section(
      'Notes from other events',
      earlierShown || earlier.length === 0
        ? earlier
        : [row('reveal', '', reveal)],
    ),
  ];
}
