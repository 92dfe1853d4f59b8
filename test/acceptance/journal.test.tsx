import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { listEntriesByDate } from '../../src/database/entryRepository';
import { buildQuickEntry, buildTargetSet, TODAY, TOMORROW } from '../builders';
import { configureDevice, GERMAN, US_ENGLISH } from '../fakes/device';
import { advanceTime, fillField, pressButton, renderApp, selectOption, waitUntilIdle } from './app';

const MILLISECONDS_UNTIL_MIDNIGHT = 16 * 3_600_000;

async function passMidnight() {
  await advanceTime(MILLISECONDS_UNTIL_MIDNIGHT);
  await waitUntilIdle();
}

describe('totals', () => {
  test('a negative remainder is red', async () => {
    await renderApp({
      targetSets: [buildTargetSet(2000)],
      entries: [buildQuickEntry({ kcal: 2184 })],
    });

    expect(screen.getByText('−184')).toHaveStyle({ color: '#C9281E' });
  });

  test('a tap on the macro cards shows the sum of the stored salt values', async () => {
    await renderApp({ entries: [buildQuickEntry({ salt: 0.1 }), buildQuickEntry({ salt: 0.2 })] });
    await pressButton(/^Protein/);

    expect(screen.getByLabelText('Salt 0.3 g')).toBeVisible();
  });
});

describe('changing the day', () => {
  const data = { entries: [buildQuickEntry({ date: '2027-01-15', kcal: 640 })] };

  test('the week strip opens a day', async () => {
    await renderApp(data);
    await selectOption('Friday, January 15, 2027, 640 kcal');

    expect(screen.getByLabelText('640 kcal eaten')).toBeVisible();
  });

  test('the date picker opens a day', async () => {
    await renderApp(data);
    await pressButton('Date: Today');
    await fillField('Date', '2027-01-15');
    await pressButton('Done');

    expect(screen.getByLabelText('640 kcal eaten')).toBeVisible();
  });

  test('another day offers the way back to today', async () => {
    await renderApp();
    await pressButton('Previous day');
    await pressButton('Back to today');

    expect(screen.getByText('Tue, Jan 12')).toBeVisible();
  });
});

describe('today', () => {
  test('a Journal that shows today follows it at midnight', async () => {
    await renderApp();
    await passMidnight();

    expect(screen.getByRole('button', { name: 'Date: Today' })).toHaveTextContent(/Wed, Jan 13/);
  });

  test('a Journal that shows another day stays on it at midnight', async () => {
    await renderApp();
    await pressButton('Previous day');
    await passMidnight();

    expect(screen.getByRole('button', { name: 'Date: Mon, Jan 11' })).toBeVisible();
  });

  test('is read again when the app resumes', async () => {
    await renderApp();
    jest.setSystemTime(new Date(`${TOMORROW}T07:00:00`));
    const subscriptions = [...jest.mocked(AppState.addEventListener).mock.calls];
    act(() => subscriptions.forEach(([, listener]) => listener('active')));
    await waitUntilIdle();

    expect(screen.getByRole('button', { name: 'Date: Today' })).toHaveTextContent(/Wed, Jan 13/);
  });

  test('an open form keeps its date at midnight', async () => {
    const { database } = await renderApp();
    await pressButton('Add');
    await pressButton('Quick entry');
    await passMidnight();
    await fillField('Calories', '90');
    await pressButton('Save');

    expect(await listEntriesByDate(database, TODAY)).toMatchObject([{ kcal: 90 }]);
  });
});

describe('locale', () => {
  const data = { entries: [buildQuickEntry({ kcal: 1250 })] };

  test('a German device shows German labels, numbers and dates', async () => {
    configureDevice({ locales: [GERMAN] });
    await renderApp(data);

    expect(screen.getByLabelText('Schnelleintrag, 1.250 kcal')).toBeVisible();
    expect(screen.getByText('Di., 12. Jan.')).toBeVisible();
  });

  test('English follows the date order of the device region', async () => {
    configureDevice({ locales: [{ ...US_ENGLISH, regionCode: 'GB' }] });
    await renderApp(data);

    expect(screen.getByText(/^Tue,? 12 Jan$/)).toBeVisible();
  });
});
