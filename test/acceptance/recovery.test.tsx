import { screen } from '@testing-library/react-native';
import { buildQuickEntry } from '../builders';
import { pressButton, renderApp } from './app';

const data = { entries: [buildQuickEntry({ kcal: 640 })] };

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

test('Retry opens the unchanged journal after the database failed to open', async () => {
  const { connection, restartApp } = await renderApp(data);
  connection.shouldFail = () => true;
  await restartApp();
  expect(screen.getByText('Something went wrong')).toBeVisible();

  connection.shouldFail = () => false;
  await pressButton('Retry');
  expect(screen.getByLabelText('640 kcal eaten')).toBeVisible();
});

test('a database from a newer version asks for an app update', async () => {
  const { connection, restartApp } = await renderApp(data);
  await connection.executeStatement('PRAGMA user_version = 2', []);
  await restartApp();

  expect(screen.getByText(/Update the app to open it/)).toBeVisible();
});

test('Retry repeats a failed read', async () => {
  const { connection } = await renderApp(data);
  connection.shouldFail = () => true;
  await pressButton('Next day');
  connection.shouldFail = () => false;
  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Date: Tomorrow' })).toBeVisible();
});

test('a render error replaces only the screen in which it occurs', async () => {
  await renderApp(data, (services) => {
    services.DateWheel = () => {
      throw new Error('Injected render error');
    };
  });
  await pressButton('Date: Today');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();

  await pressButton('Back');
  expect(screen.getByLabelText('640 kcal eaten')).toBeVisible();
});
