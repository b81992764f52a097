import { createNativeModuleMock } from './nativeModuleMock';
import { createHealthStore } from '../../src/native/healthStore';

const SESSION_ID = '3f2b8c9a-1d4e-4a6b-8c7d-5e9f0a1b2c3d';
const WORKOUT_FIELDS = {
  sessionId: SESSION_ID,
  metadata: { RopebeatSummary: '{}' },
  activeKcal: 9.5,
  restingKcal: null,
  hrSamples: [{ offsetSec: 5, bpm: 125 }],
};
const WORKOUT = { ...WORKOUT_FIELDS, startedAt: '2027-01-08T07:30:00+09:00', endedAt: '2027-01-08T07:30:50+09:00' };
const START_EPOCH_SECONDS = Date.UTC(2027, 0, 7, 22, 30) / 1000;

let nativeModule;
let healthStore;

beforeEach(() => {
  nativeModule = createNativeModuleMock('health-store');
  healthStore = createHealthStore(nativeModule);
});

test.each(['granted', 'denied'])('requestPermissions resolves with %s', async (permission) => {
  nativeModule.requestPermissions.mockResolvedValue(permission);

  await expect(healthStore.requestPermissions()).resolves.toBe(permission);
});

test('saveWorkout passes its timestamps as epoch seconds', async () => {
  nativeModule.saveWorkout.mockResolvedValue('workout-1');

  await healthStore.saveWorkout(WORKOUT);

  expect(nativeModule.saveWorkout).toHaveBeenCalledWith({
    ...WORKOUT_FIELDS,
    startEpochSeconds: START_EPOCH_SECONDS,
    endEpochSeconds: START_EPOCH_SECONDS + 50,
  });
});

test.each(['workout-1', null])('saveWorkout resolves with the healthWorkoutId %s', async (healthWorkoutId) => {
  nativeModule.saveWorkout.mockResolvedValue(healthWorkoutId);

  await expect(healthStore.saveWorkout(WORKOUT)).resolves.toBe(healthWorkoutId);
});

test.each([0, 2])('deleteWorkout resolves with the count %i for the session', async (deletedCount) => {
  nativeModule.deleteWorkout.mockResolvedValue(deletedCount);

  await expect(healthStore.deleteWorkout(SESSION_ID)).resolves.toBe(deletedCount);
  expect(nativeModule.deleteWorkout).toHaveBeenCalledWith(SESSION_ID);
});

test.each([
  [WORKOUT.startedAt, START_EPOCH_SECONDS],
  [null, null],
])('readWorkouts passes since %s as %s', async (since, expectedArgument) => {
  nativeModule.readWorkouts.mockResolvedValue([]);

  await healthStore.readWorkouts(since);

  expect(nativeModule.readWorkouts).toHaveBeenCalledWith(expectedArgument);
});

test("readWorkouts resolves with this app's and other apps' workouts", async () => {
  const workouts = [
    { healthWorkoutId: 'workout-1', sessionId: SESSION_ID, metadata: WORKOUT.metadata },
    { healthWorkoutId: 'workout-2', sessionId: null, metadata: {} },
  ];
  nativeModule.readWorkouts.mockResolvedValue(workouts);

  await expect(healthStore.readWorkouts(null)).resolves.toEqual(workouts);
});

describe.each([
  ['requestPermissions', undefined],
  ['saveWorkout', WORKOUT],
  ['deleteWorkout', SESSION_ID],
  ['readWorkouts', null],
])('%s', (functionName, argument) => {
  const callHealthStore = () => healthStore[functionName](argument);

  test.each([
    ['ERR_HEALTH_DENIED', 'denied'],
    ['ERR_HEALTH_LOCKED', 'locked'],
  ])('maps %s to %s', async (nativeCode, code) => {
    nativeModule[functionName].mockRejectedValue(nativeModule.createException(nativeCode));

    await expect(callHealthStore()).rejects.toMatchObject({ name: 'HealthError', code });
  });

  test('maps any other error to unreachable and keeps it as the cause', async () => {
    const cause = new Error('HealthKit is not available on this device');
    nativeModule[functionName].mockRejectedValue(cause);

    await expect(callHealthStore()).rejects.toMatchObject({ name: 'HealthError', code: 'unreachable', cause });
  });

  test('rejects a result of the wrong type', async () => {
    nativeModule[functionName].mockResolvedValue([{ healthWorkoutId: 1 }]);

    await expect(callHealthStore()).rejects.toMatchObject({ name: 'HealthError', code: 'unreachable' });
  });
});
