import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { feedbackPostSchema } from '../../src/domain/feedback';
import { MINUTE } from '../../src/domain/time';
import { checkItem } from '../feedback/check';
import { storeFeedback } from '../feedback/folder';

/**
 * For each address. A carrier puts a whole crowd behind one, so this is a day's
 * visitors all writing at once. Phones retry for longer than the window.
 */
const RATE_LIMIT = { max: 20_000, timeWindow: 10 * MINUTE };

export async function feedbackRoute(
  server: FastifyInstance,
  { folder }: { folder: string },
): Promise<void> {
  await server.register(rateLimit, RATE_LIMIT);
  server.removeContentTypeParser('text/plain');
  server.post('/feedback', async ({ body }, reply) => {
    const checked = checkItem(feedbackPostSchema, body);
    if ('error' in checked) {
      return reply.code(400).send(checked);
    }
    const { item } = checked;
    const outcome = await storeFeedback(folder, item);
    return reply.code(outcome === 'stored' ? 201 : 200).send({ id: item.id });
  });
}
