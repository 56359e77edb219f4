import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { shapeErrorWords } from '../../src/domain/bundle/problems';
import { feedbackPostSchema } from '../../src/domain/feedback';
import { MINUTE } from '../../src/domain/time';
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
    const post = feedbackPostSchema.safeParse(body, { error: shapeErrorWords });
    if (!post.success) {
      const problems = post.error.issues.map(
        ({ path, message }) => `${path.join('.') || 'body'}: ${message}`,
      );
      return reply.code(400).send({ error: problems.join('; ') });
    }
    const outcome = await storeFeedback(folder, post.data);
    return reply
      .code(outcome === 'stored' ? 201 : 200)
      .send({ id: post.data.id });
  });
}
