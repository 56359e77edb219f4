import type { z } from 'zod';
import {
  mapPackFileSchema,
  versionFileSchema,
} from '../../src/domain/bundle/hostFiles';
import {
  HostError,
  type ContentSource,
  type RequestOptions,
} from '../../src/services/host';
import { isWebPage } from './impostors';
import { request, type Transport } from './request';

export function createContentSource(
  base: string,
  transport: Transport,
): ContentSource {
  const askedBundles = new Set<string>();
  let stampCount = 0;

  /** Both platforms cache replies, and only a new address is sure to miss. */
  function uncached(file: string): string {
    return `${file}?t=${transport.clock.now()}-${++stampCount}`;
  }

  async function fetchText(
    path: string,
    options: RequestOptions,
  ): Promise<string> {
    const url = `${base}/${path}`;
    const reply = await request(transport, { url, ...options });
    if (isWebPage(reply)) {
      throw new HostError('invalid', `${url} was answered with a web page`);
    }
    return reply.text;
  }

  async function fetchJson<T>(
    file: string,
    schema: z.ZodType<T>,
    options: RequestOptions,
  ): Promise<T> {
    const text = await fetchText(uncached(file), options);
    try {
      return schema.parse(JSON.parse(text.trim()));
    } catch (error) {
      throw new HostError('invalid', `${file} is not valid: ${String(error)}`);
    }
  }

  return {
    fetchVersion: (options) =>
      fetchJson('version.json', versionFileSchema, options),
    fetchBundle(file, options) {
      // A CDN may answer for a bundle with a version in its name. But a second
      // try means that the first copy was no use, and a cache may now hold it.
      const cacheable =
        /^bundle-\d+\.\d+\.\d+/.test(file) && !askedBundles.has(file);
      askedBundles.add(file);
      return fetchText(cacheable ? file : uncached(file), options);
    },
    fetchMapPackFile: (options) =>
      fetchJson('map-pack.json', mapPackFileSchema, options),
  };
}
