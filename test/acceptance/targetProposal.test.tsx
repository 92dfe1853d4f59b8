import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { readSettings } from '../../src/database/settingsRepository';
import { listTargetSets } from '../../src/database/targetSetRepository';
import { INITIAL_SETTINGS } from '../../src/domain/settings';
import { buildTargetSet } from '../builders';
import type { SeedData } from '../seedData';
import { buildSteadyJournal } from '../steadyJournal';
import {
  advanceTime,
  fillField,
  fillFields,
  getField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  selectOption,
} from './app';

/** An option's label, or the texts to type before "Continue". */
type Answer = string | Record<string, string>;

// The formula gives an expenditure of 2,760 kcal.
const PROFILE_ANSWERS: Answer[] = [
  'Male',
  { Age: '30' },
  { Height: '180' },
  { Weight: '80' },
  'Moderately active',
];
const LOSS_ANSWERS = [...PROFILE_ANSWERS, 'Lose weight', 'Steady'];

const WEEKEND_PATTERN = buildTargetSet(0, {
  targetsKcal: [1800, 1800, 1800, 1800, 1800, 2150, 2150],
});

async function openProposal(data?: SeedData) {
  const app = await renderApp(data);
  await openTab('Settings');
  await pressButton(/^Help me choose/);
  return app;
}

async function giveAnswers(answers: Answer[]) {
  for (const answer of answers) {
    if (typeof answer === 'string') {
      await selectOption(new RegExp(`^${answer}`));
      await advanceTime(250);
    } else {
      await fillFields(answer);
      await pressButton('Continue');
    }
  }
}

describe('from "Set a target"', () => {
  async function confirmLossProposal() {
    await pressButton(/^Help me choose/);
    await giveAnswers(LOSS_ANSWERS);
    await pressButton('Use these targets');
  }

  beforeEach(async () => {
    await renderApp();
    await pressButton('Set a target');
  });

  test('the Journal uses a confirmed proposal', async () => {
    await confirmLossProposal();
    await pressButton('Back');

    expect(screen.getByLabelText('2,210 kcal left')).toBeVisible();
  });

  test('a confirmed proposal replaces the text in the Targets form', async () => {
    await fillField('Every day', '1500');
    await confirmLossProposal();

    expect(getField('Every day')).toHaveDisplayValue('2210');
    expect(getField('Protein')).toHaveDisplayValue('128');
  });
});

test('cancelling at the result changes nothing', async () => {
  const { database } = await openProposal();
  await giveAnswers(LOSS_ANSWERS);
  await pressButton('Cancel');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  expect(await listTargetSets(database)).toEqual([]);
  expect(await readSettings(database)).toEqual(INITIAL_SETTINGS);
});

test('of the answers, only the height reaches the database', async () => {
  const { connection } = await openProposal();
  const executeStatement = jest.spyOn(connection, 'executeStatement');
  await giveAnswers(LOSS_ANSWERS);
  await pressButton('Use these targets');

  const boundValues = executeStatement.mock.calls.flatMap(([, parameters]) => parameters);
  expect(
    ['male', 30, 180, 80, 'moderate'].filter((answer) => boundValues.includes(answer)),
  ).toEqual([180]);
});

test('a failed save shows an error and keeps the proposal', async () => {
  const { connection } = await openProposal();
  await giveAnswers(LOSS_ANSWERS);
  await connection.executeStatement('PRAGMA query_only = ON', []);
  await pressButton('Use these targets');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByText('2,210')).toBeVisible();
});

test('Android’s back button returns to the previous question and its answer', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openProposal();
  await giveAnswers(PROFILE_ANSWERS.slice(0, 2));
  const [, handleBackPress] = addEventListener.mock.lastCall;
  await act(async () => handleBackPress());

  expect(screen.getByRole('progressbar', { name: 'Step 2 of 8' })).toBeVisible();
  expect(getField('Age')).toHaveDisplayValue('30');
});

test('an empty answer shows the allowed values', async () => {
  await openProposal();
  await giveAnswers(['Female', {}]);

  expect(screen.getByText('Enter a value from 1 to 120.')).toBeVisible();
});

test('keeping the weight skips the pace and proposes the expenditure', async () => {
  await openProposal();
  await giveAnswers([...PROFILE_ANSWERS, 'Keep my weight']);

  expect(screen.getByText('2,760')).toBeVisible();
});

test('a measured expenditure replaces the formula and its two questions', async () => {
  await openProposal({ ...buildSteadyJournal(28), settings: { heightCm: 178 } });
  await giveAnswers([{ Age: '30' }, {}, {}, 'Lose weight', 'Steady']);

  expect(screen.getByText(/^Measured from your journal/)).toBeVisible();
  expect(screen.getByText('2,000')).toBeVisible();
});

test('closing the expenditure sheet returns to the result', async () => {
  await openProposal();
  await giveAnswers(LOSS_ANSWERS);
  await pressButton(/^You burn about 2,760 kcal/);
  await pressButton('Done');

  expect(screen.getByText('2,210')).toBeVisible();
});

test('a weekday pattern is kept by default', async () => {
  await openProposal({ targetSets: [WEEKEND_PATTERN] });
  await giveAnswers(LOSS_ANSWERS);
  await pressButton('Use these targets');

  expect(screen.getByText('2,110–2,460 kcal')).toBeVisible();
});

test('switching the weekday pattern off gives every day the same target', async () => {
  await openProposal({ targetSets: [WEEKEND_PATTERN] });
  await giveAnswers(LOSS_ANSWERS);
  await pressControl('switch', 'Keep my weekday pattern');
  await pressButton('Use these targets');

  expect(screen.getByText('2,210 kcal')).toBeVisible();
});

test('imperial units reach the height, the weight and the pace', async () => {
  await openProposal({ settings: { unitSystem: 'imperial' } });
  await giveAnswers(['Male', { Age: '30' }, { Feet: '5', Inches: '10' }, { Weight: '165' }]);
  await giveAnswers(['Mostly sitting', 'Lose weight', 'Steady, 1 lb a week']);

  expect(screen.getByText('1,570')).toBeVisible();
});

describe('limits', () => {
  function giveLossAnswers(Height: string, Weight: string) {
    return giveAnswers(['Female', { Age: '60' }, { Height }, { Weight }, 'Mostly', 'Lose weight']);
  }

  beforeEach(() => openProposal());

  test('someone under 18 gets no proposal', async () => {
    await giveAnswers(['Female', { Age: '17' }]);

    expect(screen.getByText('No suggestion under 18')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Use these targets' })).toBeNull();
  });

  test('a pace above 1% of the body weight is not offered', async () => {
    await giveLossAnswers('155', '60');

    const labels = screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel);
    expect(labels).toEqual(['Gentle, 0.25 kg a week', 'Steady, 0.5 kg a week']);
  });

  test('the result stops at 1,200 kcal and says so', async () => {
    await giveLossAnswers('155', '60');
    await giveAnswers(['Steady']);

    expect(screen.getByText('1,200')).toBeVisible();
    expect(screen.getByText(/no less than 1,200 kcal a day/)).toBeVisible();
  });

  test('a BMI under 18.5 turns a loss into keeping the weight', async () => {
    await giveLossAnswers('175', '55');
    await giveAnswers(['Gentle']);

    expect(screen.getByText('Keep my weight')).toBeVisible();
    expect(screen.getByText(/no loss toward a BMI under 18.5/)).toBeVisible();
  });
});
