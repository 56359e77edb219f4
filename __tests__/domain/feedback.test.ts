import { feedbackFormSchema } from '../../src/domain/feedback';

function accepts(changes) {
  return feedbackFormSchema.safeParse({
    topic: 'event',
    message: 'A good day out',
    ...changes,
  }).success;
}

test('a message is 10 to 1,000 code points after trimming', () => {
  expect(accepts({ message: '  123456789  ' })).toBe(false);
  expect(accepts({ message: '1234567890' })).toBe(true);
  expect(accepts({ message: '🚜'.repeat(5) })).toBe(false);
  expect(accepts({ message: '🚜'.repeat(1000) })).toBe(true);
  expect(accepts({ message: 'x'.repeat(1001) })).toBe(false);
});

test.each([
  '',
  '  ',
  'a.b+c@example.com.au ',
  '(02) 5550 1234',
  '+61 491-570-156',
  '55501234',
])('the contact "%s" is accepted', (contact) => {
  expect(accepts({ contact })).toBe(true);
});

test.each([
  '5550123',
  '1234567890123456',
  'a@b',
  'a b@example.com',
  '04+91570156',
  'ring me',
])('the contact "%s" is refused', (contact) => {
  expect(accepts({ contact })).toBe(false);
});

test('feedback about an exhibitor must name one', () => {
  expect(accepts({ topic: 'exhibitor' })).toBe(false);
  expect(accepts({ topic: 'exhibitor', exhibitorId: '17' })).toBe(true);
});
