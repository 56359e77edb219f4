import fc from 'fast-check';
import { pathTo, targetOf } from '../../src/domain/links';

test('any id survives the trip through a link', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', minLength: 1 }),
      fc.string(),
      (head, tail) => {
        const target = { kind: 'activity' as const, id: head + tail };
        expect(targetOf(pathTo(target))).toEqual(target);
      },
    ),
    { seed: 5 },
  );
});

test.each([
  'exhibitor/17',
  '/exhibitor/17/',
  'EXHIBITOR/17',
  'exhibitor/17?from=qr#top',
])('%s names exhibitor 17', (path) => {
  expect(targetOf(path)).toEqual({ kind: 'exhibitor', id: '17' });
});

test.each(['exhibitor', 'exhibitor/', 'spot/car', 'exhibitor/%E0%A4%A'])(
  '%s names nothing',
  (path) => {
    expect(targetOf(path)).toBeNull();
  },
);
