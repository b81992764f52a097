import * as fc from 'fast-check';

import { createSimulation } from './simulation';
import { computeHistory } from '../../../src/domain/history';
import { listStoredSessionIds, STORAGE_KEYS } from '../../../src/services/storageKeys';
import { HEALTH_STORE_MODES } from '../../fakes/healthStore';
import { parseValidFile } from '../../support/buildSession';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 300);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 200;

const index = fc.nat(20);
const session = fc.record({
  startedAt: fc.constantFrom(
    '2026-11-15T07:00:00+01:00',
    '2026-12-31T23:59:50-08:00',
    '2027-01-01T00:00:10+09:00',
    '2027-01-01T18:00:00+09:00',
    '2027-01-07T12:00:00Z',
  ),
  jumps: fc.integer({ min: 10, max: 120 }),
  activeSeconds: fc.integer({ min: 20, max: 40 }),
  isSavedToHealth: fc.boolean(),
});
const fault = fc.record({
  kind: fc.constantFrom('crash', 'reject', 'rejectAfterWrite'),
  skipCount: fc.nat(6),
  faultCount: fc.integer({ min: 1, max: 4 }),
});

function defineCommand(name, weight, parameters = {}) {
  const tickCount = fc.option(fc.nat(200), { freq: 2 });
  return { weight, arbitrary: fc.record({ name: fc.constant(name), tickCount, ...parameters }) };
}

const command = fc.oneof(
  defineCommand('finishWorkout', 5, { session, isSent: fc.boolean() }),
  defineCommand('deliverAnyFile', 4, { index }),
  defineCommand('resendFiles', 2),
  defineCommand('receiveUpdates', 2),
  defineCommand('retryHealthSaves', 1),
  defineCommand('syncDeletedWorkout', 1, { index }),
  defineCommand('deleteSession', 4, { index }),
  defineCommand('exportBackup', 3),
  defineCommand('restoreBackup', 4, { index, includeDeleted: fc.boolean() }),
  defineCommand('reloadFromHealth', 3),
  defineCommand('refresh', 1),
  defineCommand('retryNotices', 1),
  defineCommand('restartApp', 2),
  defineCommand('reinstallApp', 1),
  defineCommand('setWriteFault', 5, { fault }),
  defineCommand('delayWrites', 3, { tickCounts: fc.array(fc.nat(500), { maxLength: 20 }) }),
  defineCommand('setHealthMode', 3, { mode: fc.constantFrom('working', 'slow', ...HEALTH_STORE_MODES) }),
  defineCommand('releaseHealthCalls', 2),
);

const END_FAULTS = [
  { name: 'setWriteFault', fault: null },
  { name: 'setHealthMode', mode: 'working' },
  ...['refresh', 'receiveUpdates', 'resendFiles', 'receiveUpdates', 'refresh'].map((name) => ({ name })),
];

function getHistory(simulation) {
  return simulation.getModel().history.getState();
}

function listSessionIds(simulation) {
  const { newestFirst } = getHistory(simulation).sessions;
  return newestFirst.map(({ id }) => id).sort();
}

function expectNoSessionLostDoubledOrResurrected(simulation) {
  const sessionIds = listSessionIds(simulation);
  const expectedIds = [...simulation.expectationsById]
    .filter(([id, expectation]) => expectation === 'present' || (expectation === 'either' && sessionIds.includes(id)))
    .map(([id]) => id);
  expect(sessionIds).toEqual(expectedIds.sort());
}

async function expectFullDetails(simulation) {
  for (const file of simulation.files.filter((file) => !simulation.everDeletedIds.has(file.session.id))) {
    const { detail } = parseValidFile(file);
    expect(await simulation.getModel().readSessionDetail(file.session.id)).toEqual(detail);
  }
}

/** Computed from the watch's original files, so that a summary that changed on the way fails too. */
function expectFreshOverview(simulation) {
  const { overview, sessions } = getHistory(simulation);
  const summaries = simulation.files.map((file) => file.session).filter(({ id }) => sessions.byId.has(id));
  expect(overview).toEqual(computeHistory(summaries).overview);
}

function expectOneWorkoutForEachSession(simulation) {
  // A reinstall removes the tombstones, so the phone cannot know that these sessions' workouts were deleted.
  const isTracked = (id) => !simulation.deletedBeforeReinstallIds.has(id);
  const workoutSessionIds = simulation.services.healthStore.listSessionIds().sort();
  expect(workoutSessionIds.filter(isTracked)).toEqual(listSessionIds(simulation).filter(isTracked));
  expect(simulation.redundantlySavedIds).toEqual([]);
}

async function expectStorageToMatchHistory(simulation) {
  const { keyValueStore } = simulation.services;
  expect(listStoredSessionIds(await keyValueStore.getAllKeys()).sort()).toEqual(listSessionIds(simulation));
  expect(JSON.parse(await keyValueStore.getItem(STORAGE_KEYS.overview))).toMatchObject(getHistory(simulation).overview);
}

async function checkSequence(commands) {
  const simulation = await createSimulation();
  for (const nextCommand of [...commands, ...END_FAULTS]) await simulation.runCommand(nextCommand);
  // Checked before the reload too, because a reload would hide a loss by rebuilding the session.
  for (const name of ['refresh', 'restartApp', 'reloadFromHealth']) {
    await simulation.runCommand({ name });
    expectNoSessionLostDoubledOrResurrected(simulation);
    expectFreshOverview(simulation);
  }
  expectOneWorkoutForEachSession(simulation);
  await expectFullDetails(simulation);
  await expectStorageToMatchHistory(simulation);
  expect(simulation.getModel().notices.getState()).toEqual([]);
}

test(
  'the phone, the watch and Health agree once the faults stop',
  async () => {
    const commands = fc.array(command, { maxLength: 60, size: 'max' });
    await fc.assert(fc.asyncProperty(commands, checkSequence), {
      seed: SEED,
      numRuns: SEQUENCE_COUNT,
      includeErrorInReport: true,
    });
  },
  TIMEOUT_MS,
);
