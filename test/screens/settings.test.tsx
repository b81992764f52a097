import { fireEvent, screen } from '@testing-library/react-native';

import { buildSessionFile } from '../support/buildSession';
import { advanceTimers, openTab, performAction, pressButton, renderApp, selectOption } from '../support/renderApp';

async function renderSettings(options) {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}

function getSentContext({ watchInbox }) {
  return JSON.parse(watchInbox.sentContexts.at(-1));
}

describe('preferences', () => {
  test('a switch is sent to the watch', async () => {
    const services = await renderSettings();

    await performAction(() => fireEvent(screen.getByLabelText('Voice'), 'valueChange', false));

    expect(getSentContext(services).defaults.voice.value).toBe(false);
  });

  test('the announcement slider is sent to the watch when the drag ends', async () => {
    const services = await renderSettings();

    await performAction(() =>
      fireEvent(screen.getByTestId('announceEvery-slider', { includeHiddenElements: true }), 'slidingComplete', 250),
    );

    expect(getSentContext(services).defaults.announceEvery.value).toBe(250);
  });

  test('the plus button raises the goal of the ring by one step', async () => {
    await renderSettings({ sessions: [{ jumps: 200 }] });

    await pressButton('Increase Daily goal');
    await openTab('Dashboard');

    expect(screen.getByLabelText('200 of 600 jumps')).toBeOnTheScreen();
  });

  test('a language applies at once', async () => {
    await renderSettings();
    await pressButton(/Language/);

    await selectOption('日本語');

    expect(screen.getByText('iPhoneと同じ')).toBeOnTheScreen();
  });
});

describe('Reload workout data', () => {
  test('reports the sessions that it added', async () => {
    const { healthStore } = await renderSettings();
    healthStore.addSessionFile(JSON.stringify(buildSessionFile()));

    await pressButton(/Reload workout data/);

    expect(screen.getByRole('alert')).toHaveTextContent('Added 1 session from Apple Health.');
  });

  test.each([
    ['working', /Nothing new/],
    ['denied', /no access to Health/],
    ['locked', /iPhone is locked/],
    ['unreachable', /didn’t respond/],
    ['slow', /Reading Apple Health/],
  ])('has its own message when Health is %s', async (mode, expectedMessage) => {
    const { healthStore } = await renderSettings();
    healthStore.setMode(mode);

    await pressButton(/Reload workout data/);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test.each([
    { mode: 'working', expectedCount: 0 },
    { mode: 'denied', expectedCount: 1 },
  ])('leaves $expectedCount toasts after 10 s when Health is $mode', async ({ mode, expectedCount }) => {
    const { healthStore } = await renderSettings();
    healthStore.setMode(mode);
    await pressButton(/Reload workout data/);

    await advanceTimers(10_000);

    expect(screen.queryAllByRole('alert')).toHaveLength(expectedCount);
  });
});

describe('export and restore', () => {
  test('a failed export is reported', async () => {
    const { keyValueStore } = await renderSettings({ sessions: [{}] });
    keyValueStore.setMode('readsFail');

    await pressButton(/^Back up/);

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t create the file.');
  });

  test('the cause of a failed export is logged', async () => {
    const { documents, logError } = await renderSettings();
    const error = new Error('No space left on device');
    jest.spyOn(documents, 'shareDocument').mockRejectedValue(error);

    await pressButton(/Export as CSV/);

    expect(logError).toHaveBeenCalledWith(error);
  });

  test('a file that is not a backup is refused with its cause', async () => {
    const { documents } = await renderSettings();
    documents.setPickedText('date,jumps');

    await pressButton(/Restore a backup/);

    expect(screen.getByRole('alert')).toHaveTextContent(/isn’t a Ropebeat backup/);
  });

  test.each([
    ['Bring back', /1 added, 0 skipped/],
    ['Keep deleted', /0 added, 1 skipped/],
  ])('"%s" decides about a session deleted since the backup', async (choice, expectedMessage) => {
    const { documents } = await renderSettings({ sessions: [{}] });
    await pressButton(/^Back up/);
    documents.setPickedText(documents.sharedDocuments[0].text);
    await openTab('Records');
    await pressButton(/Most jumps/);
    await pressButton('Delete session');
    await pressButton('Delete');
    await openTab('Settings');

    await pressButton(/Restore a backup/);
    await pressButton(choice);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
