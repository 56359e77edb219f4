import compress from '@fastify/compress';
import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** JSON at the top of the folder: a workbook left beside it stays private. */
const PUBLISHED_FILE = /^\w[\w.+-]*\.json$/;

function cacheRuleFor(file: string): string {
  if (file === 'version.json') {
    return 'no-store';
  }
  // A bundle with a version in its name never changes; any other file may.
  return /^bundle-\d+\.\d+\.\d+/.test(file)
    ? 'public, max-age=31536000, immutable'
    : 'no-cache';
}

/** Files are read on each request, so publishing needs no restart. */
export async function contentRoutes(
  server: FastifyInstance,
  { folder }: { folder: string },
): Promise<void> {
  await server.register(compress, { encodings: ['br', 'gzip'] });
  await server.register(serveFiles, {
    root: folder,
    serve: false,
    index: false,
    cacheControl: false,
    acceptRanges: false,
  });
  server.get<{ Params: { file: string } }>('/:file', ({ params }, reply) => {
    if (PUBLISHED_FILE.test(params.file)) {
      reply.header('Cache-Control', cacheRuleFor(params.file));
      reply.header('Vary', 'accept-encoding').sendFile(params.file);
    } else {
      reply.callNotFound();
    }
  });
}
