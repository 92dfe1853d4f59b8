import { useState, type ReactNode } from 'react';
import { PALETTES } from '../src/constants/colors';
import { RADII, SPACING } from '../src/constants/layout';
import { FONT_FAMILIES } from '../src/constants/typography';
import { isDateInRange } from '../src/domain/dates';
import type { DateWheelProps } from '../src/services/device/AppServices';

/** The browser's date input stands in for the native wheel. */
export function PreviewDateWheel(props: DateWheelProps): ReactNode {
  const { date, range, label, colorScheme, onChange } = props;
  // While a year is being typed, the input passes through dates outside `range`.
  const [partialDate, setPartialDate] = useState<string | null>(null);
  const colors = PALETTES[colorScheme];
  return (
    <input
      type="date"
      aria-label={label}
      value={partialDate ?? date}
      min={range.startDate}
      max={range.endDate}
      onBlur={() => setPartialDate(null)}
      onChange={({ target: { value } }) => {
        setPartialDate(value);
        if (isDateInRange(value, range)) onChange(value);
      }}
      style={{
        colorScheme,
        alignSelf: 'stretch',
        padding: SPACING.lg,
        border: 'none',
        borderRadius: RADII.field,
        font: `20px ${FONT_FAMILIES.medium}`,
        color: colors.text,
        background: colors.fill,
      }}
    />
  );
}
