import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../src/App';
import { createFakeServices } from '../fakes/services';
import { createSeededStore, type SeedData } from '../seedData';

type Name = string | RegExp;
type FakeServices = ReturnType<typeof createFakeServices>;

// A read delivers its result on a timer, and the render that follows can start another read.
const MAX_CHAINED_READ_COUNT = 8;

/** Runs the reads, writes and renders that an action started. */
export async function waitUntilIdle() {
  for (let index = 0; index < MAX_CHAINED_READ_COUNT; index++) await advanceTime(5);
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app on a database that holds `data`. */
export async function renderApp(
  data: SeedData = {},
  configureServices: (services: FakeServices) => void = () => undefined,
) {
  const { database, connection } = await createSeededStore(data);
  const services = createFakeServices(connection);
  configureServices(services);

  async function startApp() {
    render(<App services={services} />);
    await waitUntilIdle();
  }

  async function restartApp() {
    screen.unmount();
    await startApp();
  }

  await startApp();
  return { database, connection, services, restartApp };
}

export async function pressControl(role: string, name: Name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitUntilIdle();
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function selectOption(name: Name) {
  return pressControl('radio', name);
}

export function openTab(name: Name) {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

export async function longPressButton(name: Name) {
  fireEvent(await screen.findByRole('button', { name }), 'longPress');
  await waitUntilIdle();
}

export function getField(label: Name) {
  const fields = screen.getAllByLabelText(label).filter((element) => element.type === 'TextInput');
  expect(fields).toHaveLength(1);
  return fields[0];
}

export async function fillField(label: Name, text: string) {
  fireEvent.changeText(getField(label), text);
  await waitUntilIdle();
}

export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(label, text);
}
