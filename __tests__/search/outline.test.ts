import { outlineOf } from '../../src/domain/search/outline';
import { indexOf } from './smallEvent';

const index = indexOf({
  exhibitors: [
    'AgriLoop',
    'Boree Creek Tractors',
    { name: 'Kelpie Stud', description: 'See us at the dog trials.' },
  ],
  activities: ['Tractor pull', 'Dog trials'],
  facilities: [{ name: 'North block', type: 'toilet' }],
});

function headings(query) {
  return outlineOf(index.search(query))
    .filter((it) => it.line !== 'result')
    .map((it) => it.kind ?? `nearest ${it.type}`);
}

test('exhibitors lead when they are found by name', () => {
  expect(headings('tractor')).toEqual(['exhibitor', 'activity']);
});

test('a group found by name goes before one that only mentions it', () => {
  expect(headings('dog trials')).toEqual(['activity', 'exhibitor']);
});

test('a word for a facility puts facilities first, even when mistyped', () => {
  expect(headings('loo')).toEqual(['nearest toilet', 'facility', 'exhibitor']);
  expect(headings('toliet')).toEqual(['nearest toilet', 'facility']);
  expect(headings('north')).toEqual(['facility']);
});
