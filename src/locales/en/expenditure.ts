export const expenditure = {
  title: 'Energy you burn',
  estimateLabel: 'You burn about',
  kcalPerDay: 'kcal/day',
  range: 'likely {{lower}}–{{upper}}',
  missing: {
    dayCount_one: 'more day',
    dayCount_other: 'more days',
    loggedDayCount_one: 'more day',
    loggedDayCount_other: 'more days',
    weighedWeekCount_one: 'more weight',
    weighedWeekCount_other: 'more weights',
  },
  missingHint: {
    dayCount: 'of logging needed',
    loggedDayCount: 'of food logs needed',
    weighedWeekCount: 'one a week is enough',
  },
  coverage: {
    dayCount: 'Days of data',
    loggedDayCount: 'Fully logged days',
    weighedWeekCount: 'Weeks with a weight',
  },
  coverageCount: '{{current}} of {{required}}',
  requirements:
    'Tarebook can measure this from your journal. It needs the last three weeks, with four logged days and one weight a week. Today’s food counts from tomorrow.',
  implausible: 'Unclear',
  implausibleHint: 'check your entries',
  implausibleMessage:
    'Your food and weights don’t add up to a realistic number. Check the last eight weeks for missing meals and mistyped values.',
  intake: 'You ate on average',
  weightLoss: 'You lost {{rate}}',
  weightGain: 'You gained {{rate}}',
  weightSteady: 'Your weight held steady',
  weeklyRate: '{{weight}} a week',
  basis:
    'Based on {{loggedDayCount}} logged days and {{weighInCount}} weights from the last {{dayCount}} days. More data narrows the range.',
  method:
    'If your weight holds steady, you burn what you eat. Each {{unit}} lost or gained stands for about {{kcal}}, which is added to your intake or taken off it.',
  exclusions:
    'Left out are today, weights that look mistyped, and days under half your target (or half your usual intake). Unlogged days count as typical ones.',
};
