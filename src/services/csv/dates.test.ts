import { joinLines } from '../../../test/csvFixtures';
import type { HistoryOptions } from './history';
import { parseHistoryCsv } from './historyParser';

const LOSE_IT_HEADER = 'Date,Name,Icon,Meal,Calories';

function parseDates(cells: string[], options?: HistoryOptions) {
  const text = joinLines('Date;Meal;Calories', ...cells.map((cell) => `${cell};Lunch;500`));
  return parseHistoryCsv(text, options).entries.map((entry) => entry.date);
}

test.each([
  '2025-03-14',
  '2025/3/14',
  '20250314',
  '2025-03-14 23:59:59',
  '2025-03-14T00:10:00.250',
  '2025-03-14T00:10:00+09:00',
  '2025-03-14 6:04 Uhr',
  '14.03.2025',
  '14.3.25',
  '14. 3. 2025',
  '14/03/2025',
  '14-03-2025',
  '3/14/2025',
  '3/14/25 9:51\u202fPM',
  '14 Mar 2025',
  '14-Mar-25',
  '14. März 2025',
  'Fr., 14. Mrz. 2025',
  'March 14th, 2025',
  'Friday, March 14, 2025 at 7:05 am',
  '45730',
  '45730,75',
])('%s is 14 March 2025', (cell) => {
  expect(parseDates([cell])).toEqual(['2025-03-14']);
});

test.each(['', '2025-02-29', '31/31/2025', '1899-12-31', '14.03.', '25-03-14', 'Mar 2025', '7'])(
  '"%s" is not a date',
  (cell) => {
    expect(parseDates([cell])).toEqual([]);
  },
);

test.each(['00:30', '23:30'])('a UTC timestamp of %s local time has the local date', (time) => {
  expect(parseDates([new Date(`2025-03-14T${time}`).toISOString()])).toEqual(['2025-03-14']);
});

describe('the order of day and month', () => {
  test('is required if nothing decides it', () => {
    expect(() => parseDates(['05/05/2025', '03/04/2025'])).toThrow(
      expect.objectContaining({ code: 'dateOrderRequired', line: 3, value: '03/04/2025' }),
    );
  });

  test.each([
    ['dayFirst', '2025-04-03'],
    ['monthFirst', '2025-03-04'],
  ] as const)('follows the option %s', (dateOrder, expectedDate) => {
    expect(parseDates(['03/04/2025'], { dateOrder })).toEqual([expectedDate]);
  });

  test('follows a later date of the file instead of the option', () => {
    expect(parseDates(['03/04/2025', '13/04/2025'], { dateOrder: 'monthFirst' })).toEqual([
      '2025-04-03',
      '2025-04-13',
    ]);
  });

  test('is required if the dates contradict each other', () => {
    expect(() => parseDates(['13/04/2025', '04/14/2025', '03/04/2025'])).toThrow('dateOrder');
  });

  test('is day-first for dotted dates', () => {
    expect(parseDates(['03.04.2025'])).toEqual(['2025-04-03']);
  });

  test('follows the dates of a Lose It! file that was saved again day-first', () => {
    const rows = ['03/04/2025,Tea,,Lunch,2', '13/04/2025,Tea,,Lunch,2'];
    expect(parseHistoryCsv(joinLines(LOSE_IT_HEADER, ...rows)).entries[0]?.date).toBe('2025-04-03');
  });

  test('is required for dotted dates in a Lose It! file', () => {
    const text = joinLines(LOSE_IT_HEADER, '03.04.2025,Tea,,Lunch,2');
    expect(() => parseHistoryCsv(text)).toThrow('dateOrder');
  });
});
