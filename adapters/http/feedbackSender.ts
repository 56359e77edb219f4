import { SECOND } from '../../src/domain/time';
import { HostError, type FeedbackSender } from '../../src/services/host';
import { isWebPage, wasRedirected } from './impostors';
import { request, type Transport } from './request';

const PATIENCE = 20 * SECOND;

export function createFeedbackSender(
  base: string,
  transport: Transport,
): FeedbackSender {
  const url = `${base}/feedback`;
  return {
    async send(post) {
      const body = JSON.stringify(post);
      const reply = await request(transport, { url, body, patience: PATIENCE });
      // A redirect turns the POST into a GET, whose 200 says nothing of it.
      if (wasRedirected(reply, url)) {
        throw new HostError('invalid', `${url} was redirected`);
      }
      if (isWebPage(reply)) {
        throw new HostError('invalid', `${url} was answered with a web page`);
      }
    },
  };
}
