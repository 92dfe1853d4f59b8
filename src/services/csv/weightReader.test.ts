import { joinLines } from '../../../test/csvFixtures';
import { parseHistoryCsv } from './historyParser';

const KG_OF_200_LB = 90.718474;

describe('the unit', () => {
  test('is required with an example value if the file states none', () => {
    expect(() => parseHistoryCsv(joinLines('Date,Weight', '2025-10-20,200.0'))).toThrow(
      expect.objectContaining({ code: 'weightUnitRequired', line: 2, value: '200.0' }),
    );
  });

  test('follows the option, without rounding', () => {
    const text = joinLines('Date,Weight', '2025-10-20,200');
    expect(parseHistoryCsv(text, { weightUnit: 'lb' }).weights[0]?.weightKg).toBe(KG_OF_200_LB);
  });

  test.each([
    ['Date,Weight (lbs)', '2025-10-20,200'],
    ['Date,Weight [LB]', '2025-10-20,200'],
    ['Date,Body weight in pounds', '2025-10-20,200'],
    ['date,weight_lb', '2025-10-20,200'],
    ['date,weightLb', '2025-10-20,200'],
    ['Date,lbs', '2025-10-20,200'],
    ['Date,Weight', '2025-10-20,200 lb'],
    ['Date,Weight,Unit', '2025-10-20,200,lbs'],
    ['Date,Weight', ',(lb)\n2025-10-20,200'],
  ])('in "%s" with "%s" wins over the option', (header, row) => {
    expect(parseHistoryCsv(joinLines(header, row), { weightUnit: 'kg' })).toMatchObject({
      weights: [{ weightKg: KG_OF_200_LB }],
      skippedRows: [],
    });
  });

  test('changes at a second header', () => {
    const text = joinLines(
      'Date,Weight (kg)',
      '2025-10-20,91',
      'Date,Weight (lb)',
      '2025-10-21,200',
    );
    expect(parseHistoryCsv(text).weights).toMatchObject([
      { weightKg: 91 },
      { weightKg: KG_OF_200_LB },
    ]);
  });

  test('stone is not read as the unit of the option', () => {
    const text = joinLines('Date,Weight (st)', '2025-10-20,21');
    expect(parseHistoryCsv(text, { weightUnit: 'kg' }).skippedRows).toMatchObject([
      { reason: 'unknownUnit' },
    ]);
  });
});

test.each(['72,125', '72.125'])('%s kg has three decimals', (cell) => {
  const text = joinLines('Datum;Gewicht (kg)', `20.10.2025;${cell}`);
  expect(parseHistoryCsv(text).weights).toEqual([{ date: '2025-10-20', weightKg: 72.125 }]);
});

test.each([
  ['', 'missingValue'],
  ['0.0', 'missingValue'],
  ['heavy', 'invalidNumber'],
  ['19.9', 'outOfRange'],
  ['400.1', 'outOfRange'],
])('the weight "%s" is skipped as %s', (cell, reason) => {
  expect(parseHistoryCsv(joinLines('Date,Weight (kg)', `2025-10-20,${cell}`))).toMatchObject({
    weights: [],
    skippedRows: [{ line: 2, reason }],
  });
});

test.each([
  ['by the time in the date', ['2025-10-20 19:00,,72', '2025-10-20 7:00,,71'], 3],
  ['by the time column', ['2025-10-20,1:00 PM,72', '2025-10-20,12:30 AM,71'], 3],
  ['in an oldest-first file', ['2025-10-20,,71', '2025-10-20,,72', '2025-10-21,,70'], 2],
  ['in a newest-first file', ['2025-10-21,,70', '2025-10-20,,72', '2025-10-20,,71'], 4],
])('the last weight of a day counts %s', (_description, rows, skippedLine) => {
  const { weights, skippedRows } = parseHistoryCsv(joinLines('Date,Time,Weight (kg)', ...rows));
  expect(weights[0]).toEqual({ date: '2025-10-20', weightKg: 72 });
  expect(skippedRows).toMatchObject([{ line: skippedLine, reason: 'earlierWeight' }]);
});
