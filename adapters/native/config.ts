import { z } from 'zod';

export interface PhoneConfig {
  hostUrl: string;
  mapboxToken: string;
}

interface CheckedConfig {
  config: PhoneConfig | null;
  /** A sentence for each value that is missing or wrong. */
  problems: string[];
}

/** The file is not committed. Metro allows a `require` in a `try` to fail. */
export function readConfigFile(): object {
  try {
    return { ...require('../../phone.config.json') };
  } catch {
    return {};
  }
}

export function checkConfig(file: object, allowHttp: boolean): CheckedConfig {
  const filled = z
    .string('is not set')
    .trim()
    .min(1, { error: 'is not set', abort: true });
  const { data, error } = z
    .object({
      hostUrl: filled
        .regex(/^https?:\/\/[^\s/?#]+[^\s?#]*$/i, {
          error: 'must be an address such as https://example.com/guide',
          abort: true,
        })
        .refine(
          (url) => allowHttp || /^https:/i.test(url),
          'must start with https:// in a release build',
        ),
      mapboxToken: filled.regex(
        /^pk\.\S+$/,
        'must be a public token, the kind that starts with “pk”',
      ),
    })
    .safeParse(file);
  return {
    config: data ?? null,
    problems: (error?.issues ?? []).map(
      ({ path, message }) => `${path.join()} ${message}.`,
    ),
  };
}
