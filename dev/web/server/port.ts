import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { UserError } from '../../../organiser/userError';

export const LOOPBACK = '127.0.0.1';

/** Checks that `port` is free, or finds a free one when it is 0. */
export async function freePort(port: number): Promise<number> {
  const probe = createServer().listen(port, LOOPBACK);
  try {
    await once(probe, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const problem =
      code === 'EADDRINUSE' ? 'is already in use' : `cannot be used (${code})`;
    throw new UserError(
      `Port ${port} ${problem}. Choose another: npm run dev -- --port N`,
    );
  }
  const address = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return address.port;
}
