import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { MINUTE } from '../../src/domain/time';
import { contentRoutes } from './contentRoutes';
import { feedbackRoute } from './feedbackRoute';
import { prepareFolders, type HostFolders } from './folders';

/** Twice the longest valid post, with every character escaped. */
const MAX_POST_BYTES = 32_000;

const REFUSALS: Record<number, string> = {
  413: 'The post is larger than the limit of 32 kB',
  415: 'Send JSON, with the Content-Type application/json',
  500: 'The host could not do that. Try again later',
};

/**
 * The event's host, not yet listening. `report` is told of the host's own
 * failures, and never of anything in a request.
 */
export async function createServer(
  folders: HostFolders,
  report: (failure: string) => void,
): Promise<FastifyInstance> {
  const { content, feedback } = await prepareFolders(folders);
  const server = Fastify({
    bodyLimit: MAX_POST_BYTES,
    requestTimeout: MINUTE,
    // Only the web server in front, on this machine, may name the caller.
    trustProxy: 'loopback',
  });
  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('X-Content-Type-Options', 'nosniff');
    done();
  });
  server.setNotFoundHandler((_request, reply) => {
    reply.code(404).header('Cache-Control', 'no-store');
    reply.send({ error: 'Not found' });
  });
  server.setErrorHandler<FastifyError>((error, request, reply) => {
    const status = Math.min(error.statusCode ?? 500, 500);
    if (status === 500) {
      report(`${request.method} failed: ${error.message}`);
    }
    reply.code(status).header('Cache-Control', 'no-store');
    reply.send({ error: REFUSALS[status] ?? error.message });
  });
  server.register(contentRoutes, { folder: content });
  server.register(feedbackRoute, { folder: feedback });
  return server;
}
