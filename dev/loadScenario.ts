import { subDays } from 'date-fns/subDays';
import { Linking } from 'react-native';

import { createDevServices, type DevServices } from './devServices';
import { type Scenario, SCENARIO_NAMES, type ScenarioName, SCENARIOS } from './scenarios';
import { getLocalDate } from '../src/domain/calendar';
import { parseSessionFile } from '../src/domain/sessionFile';
import { formatTimestamp } from '../src/domain/timestamp';
import { createAppModel } from '../src/services/createAppModel';

export interface LoadedScenario {
  name: ScenarioName;
  services: DevServices;
}

const SCENARIO_NAME_KEY = 'dev:scenarioName';
const SEED_DATE_KEY = 'dev:seedDate';

function isSavedToHealth(fileText: string): boolean {
  const result = parseSessionFile(fileText);
  return result.status === 'valid' && result.value.summary.isSavedToHealth;
}

/** Runs the real importer over the files, as the launches before this one would have. */
async function importHistory(services: DevServices, scenario: Scenario, files: string[]): Promise<void> {
  const trialStartedAt = formatTimestamp(subDays(services.clock.getNow(), scenario.daysSinceFirstLaunch));
  services.watchInbox.deliverContext(JSON.stringify({ schemaVersion: 1, sentAt: trialStartedAt, trialStartedAt }));
  files.forEach((file) => services.watchInbox.deliverFile(file));
  const appModel = createAppModel(services);
  await appModel.refresh();
  await appModel.updatePreferences({ isReloadCardDismissed: true, ...(scenario.isUnlocked && { dailyGoal: 1500 }) });
}

/** With `keepsStorage`, only the fakes are filled again, since they live in memory. */
export async function loadScenario(name: ScenarioName, { keepsStorage = false } = {}): Promise<LoadedScenario> {
  const scenario = SCENARIOS[name];
  const services = createDevServices();
  const { keyValueStore, clock } = services;
  const files = scenario.buildFiles(clock.getNow());
  const deliveredFiles = files.slice(0, scenario.deliveredFileCount);
  files.filter(isSavedToHealth).forEach((file) => services.healthStore.addSessionFile(file));
  if (scenario.isUnlocked) services.billing.setMode('unlocked');
  if (keepsStorage) return { name, services };

  await Promise.all((await keyValueStore.getAllKeys()).map((key) => keyValueStore.removeItem(key)));
  if (deliveredFiles.length > 0) await importHistory(services, scenario, deliveredFiles);
  await keyValueStore.setItem(SCENARIO_NAME_KEY, name);
  await keyValueStore.setItem(SEED_DATE_KEY, getLocalDate(clock.getNow()));
  return { name, services };
}

/** The scenario in the URL's `scenario` parameter, else the last one. Changes made today survive a page reload. */
export async function loadInitialScenario(): Promise<LoadedScenario> {
  const { keyValueStore, clock } = createDevServices();
  const url = await Linking.getInitialURL();
  const storedName = await keyValueStore.getItem(SCENARIO_NAME_KEY);
  const requestedName = (url && new URL(url).searchParams.get('scenario')) ?? storedName;
  const name = SCENARIO_NAMES.find((candidate) => candidate === requestedName) ?? 'demo';
  const isSeededToday = (await keyValueStore.getItem(SEED_DATE_KEY)) === getLocalDate(clock.getNow());
  return loadScenario(name, { keepsStorage: name === storedName && isSeededToday });
}
