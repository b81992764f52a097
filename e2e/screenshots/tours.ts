const TAB_NAMES = ['dashboard', 'sessions', 'trends', 'records', 'settings'];

async function captureEveryTab({ phone, strings, captureScreen }, stateName) {
  for (const tabName of TAB_NAMES) {
    await phone.openTab(strings.tabs[tabName]);
    await captureScreen(`${tabName}-${stateName}`, { isViewportOnly: tabName === 'sessions' });
  }
}

async function tourHistory(tour) {
  const { phone, strings, captureScreen } = tour;
  await captureEveryTab(tour, 'demo');
  await phone.openTab(strings.tabs.trends);
  await phone.selectOption(strings.trends.periods.month);
  await phone.pressButton(strings.common.previous);
  await phone.tapChart(strings.trends.titles.jumps, 0.82, 0.8);
  await captureScreen('trends-month');
  await phone.selectOption(strings.trends.periods.year);
  await phone.pressButton(strings.common.previous);
  await phone.tapChart(strings.trends.titles.jumps, 0.6, 0.8);
  await captureScreen('trends-year');
  await phone.openTab(strings.tabs.dashboard);
  await phone.tapChart(strings.dashboard.lastSevenDays, 0.3, 0.6);
  await captureScreen('day');
}

async function tourSession({ phone, strings, captureScreen, captureViewport }) {
  await phone.openTab(strings.tabs.sessions);
  const swipedRow = await phone.swipeToDelete(strings.modes.timed);
  await captureViewport('sessions-swiped');
  await swipedRow.pressDelete();
  await captureViewport('sessions-delete');
  await phone.pressButton(strings.common.cancel);
  await phone.pressButton(strings.modes.interval);
  await phone.tapChart(strings.detail.speed, 0.3, 0.38);
  await captureScreen('detail-interval');
  await phone.goBack();
  await phone.openTab(strings.tabs.records);
  await phone.pressButton(strings.records.kinds.longestRun);
  await captureScreen('detail-record');
  await phone.pressButton(strings.share.title);
  await phone.getButton('Close').waitFor();
  await captureViewport('share-sheet');
  await phone.pressButton('Close');
  await captureViewport('share-card');
}

async function tourEdgeCases({ phone, strings, captureScreen, captureViewport }) {
  await phone.openTab(strings.tabs.settings);
  await phone.pressButton(strings.reload.title);
  await phone.pressButton(strings.common.close);
  await phone.openTab(strings.tabs.sessions);
  const rowNames = { short: /\b42\b/, long: '7,400', recovered: '640', 'summary-only': '27,000' };
  for (const [stateName, rowName] of Object.entries(rowNames)) {
    await phone.pressButton(rowName);
    await captureScreen(`detail-${stateName}`);
    await phone.goBack();
  }
  await phone.pressDevButton('Storage', 'readsFail');
  await phone.pressButton(rowNames.long);
  await captureViewport('detail-error');
  await phone.goBack();
  await phone.selectOption(strings.sessions.filters.timed);
  await captureScreen('sessions-empty-mode');
  await phone.openTab(strings.tabs.dashboard);
  await captureScreen('dashboard-trial');
  await phone.tapChart(strings.dashboard.pastYear, 0.5, 0.3);
  await captureScreen('day-empty');
}

async function tourHelp({ phone, strings, captureScreen, captureViewport }) {
  await phone.openTab(strings.tabs.settings);
  const rowNames = {
    language: strings.settings.language,
    counting: strings.counting.title,
    privacy: strings.privacy.title,
  };
  for (const [screenName, rowName] of Object.entries(rowNames)) {
    await phone.pressButton(rowName);
    await captureScreen(screenName);
    await phone.goBack();
  }
  await phone.pressButton(strings.report.title);
  await captureScreen('report');
  await phone.pressButton(strings.report.chooseSession);
  await captureViewport('report-sessions');
  await phone.page.getByRole('radio').nth(1).click();
  await phone.page.getByRole('textbox', { name: strings.report.trueCount }).fill('12.5');
  await captureScreen('report-invalid');
  await phone.goBack();
  await captureViewport('report-discard');
  await phone.pressButton(strings.report.keepEditing);
  await phone.page.getByRole('textbox', { name: strings.report.trueCount }).fill('1250');
  await phone.pressDevButton('Mail', 'noAccount');
  await phone.pressButton(strings.report.send);
  await captureViewport('report-copied');
}

async function tourUnlock({ phone, strings, captureViewport }) {
  const purchaseLabel = /4\.99/;
  await phone.pressButton(strings.records.kinds.mostJumps);
  await phone.pressButton(strings.share.title);
  await captureViewport('share-locked');
  await phone.goBack();
  await phone.goBack();
  await phone.openTab(strings.tabs.settings);
  await captureViewport('settings-expired');
  await phone.openTab(strings.tabs.trends);
  await captureViewport('trends-locked');
  await phone.pressButton(strings.plan.unlock);
  await captureViewport('unlock');
  await phone.pressButton(strings.plan.restore);
  await captureViewport('unlock-nothing-to-restore');
  for (const mode of ['pending', 'cancelled', 'failed', 'unreachable', 'slow']) {
    await phone.pressDevButton('Billing', mode);
    await phone.pressButton(purchaseLabel);
    await captureViewport(`unlock-${mode}`);
  }
  await phone.getButton(strings.common.done).waitFor();
  await captureViewport('unlock-done');
}

async function tourReload({ phone, strings, captureViewport }) {
  await phone.openTab(strings.tabs.settings);
  await phone.pressDevButton('Health', 'denied');
  await phone.pressButton(strings.reload.title);
  await captureViewport('reload-denied');
  await phone.pressDevButton('Health', 'slow');
  await phone.pressButton(strings.common.retry);
  await captureViewport('reload-running');
  await phone.page.getByRole('alert').waitFor();
  await captureViewport('reload-done');
  await phone.pickFile('package.json', () => phone.pressButton(strings.backup.restoreTitle));
  await captureViewport('restore-refused');
}

async function tourRestore({ phone, strings, captureViewport }) {
  await phone.openTab(strings.tabs.settings);
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.pressButton(strings.backup.backupTitle),
  ]);
  await phone.openTab(strings.tabs.records);
  await phone.pressButton(strings.records.kinds.mostJumps);
  await phone.pressButton(strings.sessions.deleteSession);
  await phone.pressButton(strings.sessions.delete);
  await phone.openTab(strings.tabs.settings);
  await phone.pickFile(await download.path(), () => phone.pressButton(strings.backup.restoreTitle));
  await captureViewport('restore-deleted');
  await phone.pressButton(strings.backup.includeDeleted);
  await captureViewport('restore-done');
}

async function tourStorageFailures(tour) {
  const { phone, strings, captureViewport } = tour;
  await phone.pressDevButton('Phone', 'Corrupt newest session');
  await phone.page.getByText(strings.notices.corruptValue).waitFor();
  await captureViewport('dashboard-corrupt');
  await phone.pressButton(strings.common.close);
  await captureViewport('dashboard-incomplete');
  await phone.pressDevButton('Storage', 'writesFail');
  await phone.pressDevButton('Deliver from the watch', 'New workout');
  await captureViewport('dashboard-write-failed');
  await phone.pressDevButton('Storage', 'readsFail');
  await phone.pressDevButton('Phone', 'Relaunch');
  await captureEveryTab(tour, 'error');
  await phone.pressDevButton('Storage', 'slow');
  await phone.pressDevButton('Phone', 'Relaunch');
  await captureViewport('dashboard-loading');
  await phone.openTab(strings.tabs.trends);
  await captureViewport('trends-loading');
}

export const TOURS = [
  { name: 'history', scenarioName: 'demo', runTour: tourHistory },
  { name: 'session', scenarioName: 'demo', runTour: tourSession },
  { name: 'fresh install', scenarioName: 'fresh', runTour: (tour) => captureEveryTab(tour, 'fresh') },
  { name: 'edge cases', scenarioName: 'edgeCases', runTour: tourEdgeCases },
  { name: 'help', scenarioName: 'trialExpired', runTour: tourHelp },
  { name: 'unlock', scenarioName: 'trialExpired', runTour: tourUnlock },
  { name: 'reload', scenarioName: 'newPhone', runTour: tourReload },
  { name: 'restore', scenarioName: 'trial', runTour: tourRestore },
  { name: 'storage failures', scenarioName: 'demo', runTour: tourStorageFailures },
];
