import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { HostSwitches } from './switches';

const LOGIN_PAGE =
  '<!DOCTYPE html><html lang="en"><title>Showground Wi-Fi</title><h1>Accept the terms to get online</h1></html>';

const SLOW_PIECES = 30;
const SLOW_PAUSE = 200;

type Behaviour = HostSwitches['content' | 'feedback' | 'connection'];

export function pathOf(request: FastifyRequest): string {
  return decodeURIComponent(request.url.split('?')[0]);
}

/** Whether a request is the app's own, and not the panel's or a preflight. */
export function isFromApp(request: FastifyRequest): boolean {
  return request.method !== 'OPTIONS' && !request.url.startsWith('/dev/');
}

function behaviourFor(
  request: FastifyRequest,
  { connection, content, feedback, mapPack }: HostSwitches,
): Behaviour {
  const path = pathOf(request);
  if (!isFromApp(request)) {
    return 'ok';
  }
  if (connection === 'down') {
    return 'down';
  }
  if (path === '/feedback') {
    return feedback;
  }
  if (path === '/map-pack.json') {
    return mapPack;
  }
  const spoilsOnlyBundle = content === 'slow' || content === 'cut';
  return spoilsOnlyBundle && !path.startsWith('/bundle-') ? 'ok' : content;
}

/** Promises a whole file, and leaves the caller to write its bytes. */
async function startFile(reply: FastifyReply, file: string): Promise<Buffer> {
  const bytes = await readFile(file);
  reply.hijack().raw.writeHead(200, {
    'Content-Type': 'application/json; charset=utf-8',
    'Content-Length': bytes.length,
  });
  return bytes;
}

async function sendSlowly(reply: FastifyReply, file: string): Promise<void> {
  const bytes = await startFile(reply, file);
  const size = Math.ceil(bytes.length / SLOW_PIECES);
  for (let at = 0; at < bytes.length && !reply.raw.destroyed; at += size) {
    reply.raw.write(bytes.subarray(at, at + size));
    await sleep(SLOW_PAUSE);
  }
  reply.raw.end();
}

async function sendHalf(reply: FastifyReply, file: string): Promise<void> {
  const bytes = await startFile(reply, file);
  reply.raw.write(bytes.subarray(0, bytes.length / 2), () =>
    reply.raw.destroy(),
  );
}

/** Makes a host misbehave as its switches say. */
export function addFaults(
  server: FastifyInstance,
  contentFolder: string,
  switches: () => HostSwitches,
): void {
  server.addHook('preHandler', async (request, reply) => {
    const file = join(contentFolder, basename(pathOf(request)));
    switch (behaviourFor(request, switches())) {
      case 'down':
        reply.hijack().raw.destroy();
        break;
      case 'stalled':
        reply.hijack();
        break;
      case 'error':
      case 'reject':
        return reply.code(503).send({ error: 'Switched to fail' });
      case 'loginPage':
        return reply.type('text/html').send(LOGIN_PAGE);
      case 'redirect':
        return reply.redirect('/version.json');
      case 'slow':
        return sendSlowly(reply, file);
      case 'cut':
        return sendHalf(reply, file);
    }
  });
  server.addHook('onSend', (request, reply, _payload, done) => {
    // A bundle in the browser's cache would get past every switch.
    reply.header('Cache-Control', 'no-store');
    if (behaviourFor(request, switches()) === 'lostReply') {
      reply.raw.destroy();
    }
    done();
  });
}
