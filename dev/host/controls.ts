import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { MAX_BUNDLE_BYTES } from '../../src/domain/bundle/validate';
import type { FeedbackPost } from '../../src/domain/feedback';
import { SWITCH_CHOICES, type HostSwitches } from './switches';

export interface HostControls {
  switches(): HostSwitches;
  set(changes: Partial<HostSwitches>): void;
  /** Offers this bundle, valid or not, as the current one. */
  publish(bundle: object): Promise<void>;
  /** The feedback that is on the host's disk. */
  received(): Promise<FeedbackPost[]>;
  /** What the app has asked for, such as "GET /version.json". */
  requests(): string[];
  /** Goes back to how the host was when it started. */
  reset(): Promise<void>;
}

const LOOPBACK_ORIGIN = /^http:\/\/(127\.0\.0\.1|localhost|\[::1\])(:\d+)?$/;

const changesSchema = z.strictObject(
  Object.fromEntries(
    Object.entries(SWITCH_CHOICES).map(([name, choices]) => [
      name,
      z.enum(Object.keys(choices)).optional(),
    ]),
  ),
);

/** Lets the preview, which is on another loopback port, call the host. */
function allowPreview(server: FastifyInstance): void {
  server.addHook('onRequest', ({ headers: { origin } }, { raw }, done) => {
    if (origin && LOOPBACK_ORIGIN.test(origin)) {
      raw.setHeader('Access-Control-Allow-Origin', origin);
    }
    done();
  });
  server.options('/*', (_request, reply) => {
    reply.header('Access-Control-Allow-Methods', 'GET, POST, PUT, PATCH');
    reply.header('Access-Control-Allow-Headers', 'Content-Type');
    reply.code(204).send();
  });
}

/** Offers a host's controls over HTTP, under `/dev`. */
export function addControls(server: FastifyInstance, host: HostControls): void {
  allowPreview(server);
  server.get('/dev/switches', async () => host.switches());
  server.patch('/dev/switches', async ({ body }, reply) => {
    const changes = changesSchema.safeParse(body);
    if (!changes.success) {
      return reply.code(400).send({ error: z.prettifyError(changes.error) });
    }
    host.set(changes.data);
    return host.switches();
  });
  server.put('/dev/bundle', { bodyLimit: MAX_BUNDLE_BYTES }, ({ body }) =>
    host.publish(body as object).then(host.switches),
  );
  server.post('/dev/reset', () => host.reset().then(host.switches));
  server.get('/dev/received', async () => ({
    feedback: await host.received(),
    requests: host.requests(),
  }));
}
