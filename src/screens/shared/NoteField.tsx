import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import type { SaveState } from '../../stores/MarkSet';

interface Props {
  label: string;
  placeholder: string;
  multiline?: boolean;
  value: string;
  state: SaveState;
  onChangeText(text: string): void;
}

const MAX_NOTE_LENGTH = 10_000;

/** Text that is saved as it is typed, and says whether it has been. */
export function NoteField({ state, ...field }: Props): ReactNode {
  const full = field.value.length >= MAX_NOTE_LENGTH;
  const saved = field.value.trim()
    ? 'Saved on this phone'
    : 'Only you can see this';
  const failed = state === 'failed';
  return (
    <>
      <Field
        {...field}
        maxLength={MAX_NOTE_LENGTH}
        hint={`${state === 'saving' ? 'Saving…' : saved}${full ? '. A note holds 10,000 characters.' : ''}`}
        error={failed ? 'Not saved. The phone may be full.' : undefined}
      />
      {failed && (
        <Button
          icon="refresh"
          label="Save it again"
          onPress={() => field.onChangeText(field.value)}
        />
      )}
    </>
  );
}
