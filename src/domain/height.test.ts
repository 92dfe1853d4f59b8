import { parseFeetAndInches, splitIntoFeetAndInches } from './height';

test.each([
  [177.8, { feet: 5, inches: 10 }],
  [178, { feet: 5, inches: 10.1 }],
  [182.85, { feet: 6, inches: 0 }],
])('%d cm is %j', (heightCm, expectedParts) => {
  expect(splitIntoFeetAndInches(heightCm)).toEqual(expectedParts);
});

test.each([
  ['5', '10', 177.8],
  ['5', '10,5', 179.07],
  ['6', '', 182.88],
  ['', '70', 177.8],
])('"%s" ft and "%s" in are %d cm', (feetText, inchesText, expectedCm) => {
  expect(parseFeetAndInches(feetText, inchesText)).toBeCloseTo(expectedCm, 8);
});

test.each([
  ['', ''],
  ['5.10', ''],
  ['5', 'abc'],
  ['1', '7'],
  ['9', '1'],
])('"%s" ft and "%s" in are not a valid height', (feetText, inchesText) => {
  expect(parseFeetAndInches(feetText, inchesText)).toBeNull();
});

test('every height from 2 ft to 8 ft 11.9 in displays as it was typed', () => {
  for (let feet = 2; feet <= 8; feet++) {
    for (let tenthCount = 0; tenthCount < 120; tenthCount++) {
      const inches = tenthCount / 10;
      const heightCm = parseFeetAndInches(String(feet), String(inches));

      expect(splitIntoFeetAndInches(heightCm)).toEqual({ feet, inches });
    }
  }
});
