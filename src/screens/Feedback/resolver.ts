import type { Resolver } from 'react-hook-form';
import {
  feedbackFormSchema,
  type FeedbackFields,
  type FeedbackForm,
} from '../../domain/feedback';

/** @hookform/resolvers would make Metro bundle react-hook-form a second time. */
export const resolver: Resolver<FeedbackFields, unknown, FeedbackForm> = (
  fields,
) => {
  const { data, error } = feedbackFormSchema.safeParse(fields);
  if (data) {
    return { values: data, errors: {} };
  }
  const errors = error.issues.map(({ path, code, message }) => [
    path[0],
    { type: code, message },
  ]);
  return { values: {}, errors: Object.fromEntries(errors) };
};
