import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { Type } from '../../../components/Type';
import type { Note } from '../../../domain/marks';
import { siteLabel } from '../../../domain/places';
import { dotted } from '../../../domain/text';
import { useNotes } from '../../../hooks/useStores';
import { space, themedStyles } from '../../../theme';

interface Props {
  note: Note;
  /** Why there is no exhibitor to open. */
  reason: string;
}

/** A note in full, whose exhibitor is not in the guide. */
export function KeptNote({ note, reason }: Props): ReactNode {
  const styles = useStyles();
  const notes = useNotes();
  return (
    <View style={styles.note}>
      <Type variant="strong">{note.name}</Type>
      <Type variant="secondary">
        {dotted(reason, siteLabel(note.siteNumber))}
      </Type>
      <Type selectable>{note.text}</Type>
      <ConfirmButton
        kind="link"
        icon="trash-can-outline"
        label="Delete note"
        question={`Delete your note on ${note.name}?`}
        consequence="It can’t be brought back."
        answer="Delete"
        onPress={() => notes.remove(note)}
        style={styles.remove}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  note: {
    padding: space.md,
    paddingBottom: 0,
    borderBottomWidth: 1,
    borderColor: colours.hairline,
  },
  remove: { alignSelf: 'flex-end' },
}));
