import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Field } from '../../../components/Field';
import {
  MESSAGE_LENGTH,
  typedLength,
  type FeedbackFields,
  type FeedbackForm,
} from '../../../domain/feedback';

interface Props {
  control: Control<FeedbackFields, unknown, FeedbackForm>;
}

function MessageField({ control }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: 'message' });
  const length = typedLength(field.value);
  // Always read, because the form reports changes only to what has been read.
  const { error, isTouched } = fieldState;
  const problem = length > 0 ? error?.message : undefined;
  // Too short is not a mistake while the first words are still being typed.
  const mistaken = isTouched || length > MESSAGE_LENGTH.max;
  const advice = problem && `${problem} (${length} so far)`;
  return (
    <Field
      multiline
      label="Message"
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      hint={
        advice ??
        (length ? `${length} of 1,000 characters` : '10 to 1,000 characters')
      }
      error={mistaken ? advice : undefined}
    />
  );
}

export function TextFields({ control }: Props): ReactNode {
  const name = useController({ control, name: 'name' });
  const contact = useController({ control, name: 'contact' });
  const contactProblem = contact.fieldState.error?.message;
  return (
    <>
      <MessageField control={control} />
      <Field
        label="Name (optional)"
        autoComplete="name"
        autoCapitalize="words"
        value={name.field.value}
        onChangeText={name.field.onChange}
        error={name.fieldState.error?.message}
      />
      <Field
        label="E-mail or phone (optional)"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={contact.field.value}
        onChangeText={contact.field.onChange}
        onBlur={contact.field.onBlur}
        hint={contactProblem ?? 'Only if you’d like a reply'}
        error={contact.fieldState.isTouched ? contactProblem : undefined}
      />
    </>
  );
}
