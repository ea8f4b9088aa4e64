import { notifyManager } from '@tanstack/react-query';
import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeDeviceAdapters } from '../../dev/devices/createFakeDeviceAdapters';
import { App } from '../src/App';
import { FakeApi } from './FakeApi';

// Importing this module gives each test a new FakeApi, new fake devices and one account.

export let api, devices, user;

notifyManager.setNotifyFunction(act);

beforeEach(async () => {
  api = new FakeApi();
  await api.start();
  devices = createFakeDeviceAdapters(api.url);
  user = api.addUser({ email: 'ana@example.com' });
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
});

afterEach(() => {
  cleanup();
  api.stop();
});

export function renderApp() {
  render(<App deviceAdapters={devices} />);
}

/** A cold start that keeps the phone's storage. */
export function restartApp() {
  screen.unmount();
  renderApp();
}

/** Starts the app signed in as `user`, and waits for the tabs. */
export async function renderSignedInApp() {
  await devices.tokenStorage.setToken(api.issueToken(user));
  renderApp();
  await screen.findAllByRole('tab');
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const pressButton = name => pressControl('button', name);
export const selectOption = name => pressControl('radio', name);
export const selectTab = name => pressControl('tab', name);

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(label, value) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

export async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

/** Waits for a request to `route`, and returns the latest one. */
export function waitForRequest(route) {
  return waitFor(() => {
    expect(api.listRequests(route)).not.toEqual([]);
    return api.listRequests(route).at(-1);
  });
}

export function setAppState(status) {
  AppState.currentState = status;
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  act(() => listeners.forEach(listener => listener(status)));
}

export function returnToForeground() {
  setAppState('background');
  setAppState('active');
}
