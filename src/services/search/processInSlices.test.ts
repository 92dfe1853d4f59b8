import { processInSlices } from './processInSlices';

afterEach(() => jest.restoreAllMocks());

test('a pending timer runs as soon as a slice has used its time', async () => {
  const events: string[] = [];
  // Each item takes 5 ms on this clock.
  jest.spyOn(performance, 'now').mockImplementation(() => 5 * events.length);
  setTimeout(() => events.push('timer'), 0);

  await processInSlices(['first', 'second', 'third'], (item) => events.push(item));

  expect(events).toEqual(['first', 'second', 'timer', 'third']);
});
