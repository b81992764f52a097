import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildSessionFile } from './buildSession';
import { createDataServices, flushPromises } from './testPhone';
import { App } from '../../src/App';
import { createFakeClock } from '../fakes/clock';

export const CHART_WIDTH = 324;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['hrtime'] });
  jest.clearAllMocks();
});

export function createAppServices() {
  return {
    ...createDataServices(),
    // Local time, so that today is January 8 in every time zone.
    clock: createFakeClock('2027-01-08T12:00:00'),
    appInfo: {
      version: '1.2.3',
      supportAddress: 'support@example.com',
      privacyPolicyUrl: 'https://example.com/privacy',
    },
    logError: jest.fn(),
    imageSharer: { shareView: jest.fn().mockResolvedValue(undefined) },
    mailComposer: { isAvailable: jest.fn().mockResolvedValue(true), composeMail: jest.fn().mockResolvedValue('sent') },
  };
}

/** Runs `action`, waits for the work that it starts, and lays out the charts that it mounts. */
export async function performAction(action = () => {}) {
  await act(async () => {
    action();
    await flushPromises();
  });
  await act(flushPromises);
  for (const view of screen.queryAllByTestId('measured-view')) {
    fireEvent(view, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  }
}

/** `sessions` holds the overrides of the session files that wait in the inbox at launch. */
export async function renderApp({
  sessions = [],
  files = sessions.map((session) => buildSessionFile(session)),
  services = createAppServices(),
} = {}) {
  files.forEach((file) => services.watchInbox.deliverFile(JSON.stringify(file)));
  render(<App services={services} />);
  await performAction();
  return services;
}

export function pressElement(element) {
  return performAction(() => fireEvent.press(element));
}

export const openTab = (name) => pressElement(within(screen.getByTestId('tab-bar')).getByRole('button', { name }));
export const pressButton = (name) => pressElement(screen.getByRole('button', { name }));
export const selectOption = (name) => pressElement(screen.getByRole('radio', { name }));

export function advanceTimers(delayMs) {
  return performAction(() => jest.advanceTimersByTime(delayMs));
}

export async function tapChart(label, point) {
  // Gesture Handler applies a re-rendered gesture's callbacks on a timer.
  await advanceTimers(0);
  await performAction(() => fireGestureHandler(getByGestureTestId(label), [{ state: State.ACTIVE, ...point }]));
}

export function performAccessibilityAction(element, actionName) {
  return performAction(() => fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }));
}

export function returnToForeground() {
  return performAction(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
}

/** Launches the app with one session and opens it. */
export async function renderSessionDetail(sessionOverrides = {}, fileOverrides = {}) {
  const services = await renderApp({ files: [buildSessionFile(sessionOverrides, fileOverrides)] });
  await pressButton(/Most jumps/);
  return services;
}

export function countHeatmapCells(shade) {
  return screen.getByTestId(`heatmap-shade-${shade}`).props.d.split('M').length - 1;
}
