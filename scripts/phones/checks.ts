export type Platform = 'ios' | 'android';

/** What `react-native config` prints: null where a library is not linked. */
export interface Autolinking {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const IOS_ONLY = 'react-native-compass-heading';
const NEVER_SHIPPED = /^(dev|organiser|bench|scripts|e2e|__tests__)\//;

export function autolinkingProblems({ dependencies }: Autolinking): string[] {
  return Object.entries(dependencies).flatMap(([name, { platforms }]) => {
    const wanted = name === IOS_ONLY ? 'ios' : 'ios and android';
    const linked = (['ios', 'android'] as const).filter((it) => platforms[it]);
    return linked.join(' and ') === wanted
      ? []
      : [`${name} must be linked on exactly ${wanted}`];
  });
}

/** `files` are the bundle's sources, relative to the project's root. */
export function bundleProblems(platform: Platform, files: string[]): string[] {
  return files
    .filter(
      (file) =>
        NEVER_SHIPPED.test(file) ||
        (platform === 'android' && file.includes(IOS_ONLY)),
    )
    .map((file) => `The ${platform} bundle must not contain ${file}`);
}
