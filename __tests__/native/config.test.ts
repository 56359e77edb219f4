import { checkConfig } from '../../adapters/native/config';
import example from '../../phone.config.example.json';
import { CONFIG } from './fakes/phone';

test('pasted values are trimmed', () => {
  const file = { hostUrl: ` ${CONFIG.hostUrl} `, mapboxToken: 'pk.example\n' };
  expect(checkConfig(file, false)).toEqual({ config: CONFIG, problems: [] });
});

test.each([{}, example])('%j names both missing values', (file) => {
  expect(checkConfig(file, true)).toEqual({
    config: null,
    problems: ['hostUrl is not set.', 'mapboxToken is not set.'],
  });
});

test.each([
  [{ hostUrl: 'example.com/guide' }, /hostUrl must be an address/],
  [{ hostUrl: 'https://example.com/?guide' }, /hostUrl must be an address/],
  [{ hostUrl: 'http://example.com' }, /https:\/\/ in a release build/],
  [{ mapboxToken: 'sk.secret' }, /must be a public token/],
])('a release refuses %j', (change, problem) => {
  expect(checkConfig({ ...CONFIG, ...change }, false)).toEqual({
    config: null,
    problems: [expect.stringMatching(problem)],
  });
});

test('a debug build may use a local host without https', () => {
  const file = { ...CONFIG, hostUrl: 'http://localhost:8080' };
  expect(checkConfig(file, true).config).toEqual(file);
});
