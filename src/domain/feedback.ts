import { z } from 'zod';
import { dialString } from './contact';

export const FEEDBACK_TOPICS = ['event', 'exhibitor', 'app'] as const;
export const MESSAGE_LENGTH = { min: 10, max: 1000 };
const MAX_NAME_LENGTH = 100;
const MAX_CONTACT_LENGTH = 254;

/** Counts code points after trimming, so that an emoji is one character. */
export function typedLength(text: string): number {
  return Array.from(text.trim()).length;
}

function isContact(text: string): boolean {
  if (text.length > MAX_CONTACT_LENGTH) {
    return false;
  }
  return (
    /^\+?\d{8,15}$/.test(dialString(text) ?? '') ||
    /^[^\s@,;]+@([^\s@,;.]+\.)+[^\s@,;.]{2,}$/.test(text)
  );
}

/** Text that may be left blank or out, which both mean null. */
function optionalText(
  isValid: (text: string) => boolean,
  error: string,
): z.ZodType<string | null, string | null | undefined> {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || isValid(text), error)
    .nullish()
    .transform((text) => text || null);
}

/** What the visitor fills in. The form and the host both use these rules. */
export const feedbackFormSchema = z
  .object({
    topic: z.enum(FEEDBACK_TOPICS),
    exhibitorId: z.string().min(1).nullable().default(null),
    rating: z.int().min(1).max(5).nullable().default(null),
    message: z
      .string()
      .trim()
      .refine(
        (text) => typedLength(text) >= MESSAGE_LENGTH.min,
        'Write at least 10 characters',
      )
      .refine(
        (text) => typedLength(text) <= MESSAGE_LENGTH.max,
        'Keep it to 1,000 characters',
      ),
    name: optionalText(
      (text) => typedLength(text) <= MAX_NAME_LENGTH,
      `Keep your name to ${MAX_NAME_LENGTH} characters`,
    ),
    contact: optionalText(
      isContact,
      'Enter an e-mail address, or a phone number of 8–15 digits',
    ),
  })
  .refine((form) => form.topic !== 'exhibitor' || form.exhibitorId !== null, {
    path: ['exhibitorId'],
    error: 'Choose an exhibitor',
  });

/** The body of `POST feedback`. */
export const feedbackPostSchema = feedbackFormSchema.safeExtend({
  id: z.uuid(),
  createdAt: z.iso.datetime({ offset: true }),
});

export type FeedbackTopic = (typeof FEEDBACK_TOPICS)[number];
export type FeedbackForm = z.output<typeof feedbackFormSchema>;
export type FeedbackPost = z.output<typeof feedbackPostSchema>;
export type FeedbackStatus = 'queued' | 'sending' | 'sent' | 'failed';

/** The form while it is being filled in, valid or not. */
export interface FeedbackFields {
  topic: FeedbackTopic;
  exhibitorId: string | null;
  rating: number | null;
  message: string;
  name: string;
  contact: string;
}

/** Its id becomes the item's, so submitting it twice makes one item. */
export interface FeedbackDraft {
  id: string;
  eventKey: number;
  fields: FeedbackFields;
  editedAt: number;
}

/** An item of the outbox. */
export interface Feedback extends FeedbackPost {
  /** Kept here because the exhibitor may leave the guide. */
  exhibitorName: string | null;
  status: FeedbackStatus;
  attempts: number;
  /** Epoch milliseconds; null when it is due at once, or not queued. */
  nextAttemptAt: number | null;
  sentAt: string | null;
}
