import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { Exhibitor } from '../../../domain/bundle/schema';
import { useNotes } from '../../../hooks/useStores';
import { NoteField } from '../../shared/NoteField';

export const PrivateNote = observer(function PrivateNote({
  exhibitor,
}: {
  exhibitor: Exhibitor;
}): ReactNode {
  const notes = useNotes();
  return (
    <NoteField
      multiline
      label="My note"
      placeholder="The quoted price, who you spoke to…"
      value={notes.textFor(exhibitor.id)}
      state={notes.saveStateOf(exhibitor.id)}
      onChangeText={(text) => notes.write(exhibitor, text)}
    />
  );
});
