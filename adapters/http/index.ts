import type { Services } from '../../src/services';
import { realClock } from '../realClock';
import { createContentSource } from './contentSource';
import { createFeedbackSender } from './feedbackSender';
import type { Transport } from './request';

/** The clients for the event's host, whose files are under `baseUrl`. */
export function createHttpServices(
  baseUrl: string,
  { Xhr = XMLHttpRequest, clock = realClock }: Partial<Transport> = {},
): Pick<Services, 'content' | 'feedback'> {
  // Addresses are joined as text: React Native's URL class gets paths wrong.
  const base = baseUrl.trim().replace(/\/+$/, '');
  return {
    content: createContentSource(base, { Xhr, clock }),
    feedback: createFeedbackSender(base, { Xhr, clock }),
  };
}
