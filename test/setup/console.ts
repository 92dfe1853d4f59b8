import { format } from 'node:util';

let messages: string[] = [];

beforeEach(() => {
  messages = [];
  console.warn = console.error = (...args) => messages.push(format(...args));
});

// A warning fails the test that caused it. A test that expects one spies on the console itself.
afterEach(() => {
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
