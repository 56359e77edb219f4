import { format } from 'node:util';

// React and MobX report many faults only to the console, and carry on.
const said: string[] = [];
console.error = console.warn = (...parts) => said.push(format(...parts));

afterEach(() => {
  expect(said.splice(0)).toEqual([]);
});
