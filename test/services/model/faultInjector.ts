import { createAppModel } from '../../../src/services/createAppModel';

const HEALTH_CALLS = ['requestPermissions', 'saveWorkout', 'deleteWorkout', 'readWorkouts'];
const INBOX_CALLS = ['listFiles', 'readFile', 'removeFile', 'quarantineFile', 'sendMessage', 'sendContext'];

function suspendForever() {
  return new Promise(() => {});
}

export async function waitForTicks(tickCount) {
  for (let tickIndex = 0; tickIndex < tickCount; tickIndex += 1) await Promise.resolve();
}

function interceptCalls(service, callNames, intercept) {
  const calls = callNames.map((name) => [name, (...args) => intercept(() => service[name](...args))]);
  return { ...service, ...Object.fromEntries(calls) };
}

/** Runs the app model as a process that can crash, on storage that can fail and a Health store that can stall. */
export function createFaultInjector() {
  let currentProcess = null;
  let writeFault = null;
  let writeDelayTicks = [];
  let isHealthStalled = false;
  const stalledHealthCalls = [];

  /** The kind of fault for this write, if any. */
  function takeWriteFault() {
    if (!writeFault || writeFault.skipCount-- > 0) return null;
    const { kind } = writeFault;
    if (kind === 'crash' || --writeFault.faultCount === 0) writeFault = null;
    return kind;
  }

  function killProcess() {
    if (!currentProcess) return;
    currentProcess.isAlive = false;
    currentProcess.stop();
  }

  function launchProcess(services) {
    killProcess();
    const appProcess = { isAlive: true };

    async function callIfAlive(call) {
      if (!appProcess.isAlive) return suspendForever();
      const result = await call();
      return appProcess.isAlive ? result : suspendForever();
    }

    async function write(call) {
      await waitForTicks(writeDelayTicks.shift() ?? 0);
      const fault = appProcess.isAlive ? takeWriteFault() : null;
      if (fault === 'crash') killProcess();
      if (fault !== 'reject') await callIfAlive(call);
      if (fault) throw new Error(`Injected write fault "${fault}"`);
    }

    async function waitIfStalled() {
      if (isHealthStalled) await new Promise((resolve) => stalledHealthCalls.push(resolve));
    }

    /** A call can stall before it takes effect, and again before its result arrives. */
    async function callHealth(call) {
      await waitIfStalled();
      const result = await callIfAlive(call);
      await waitIfStalled();
      return result;
    }

    const readableStore = interceptCalls(services.keyValueStore, ['getItem', 'getAllKeys'], callIfAlive);
    appProcess.model = createAppModel({
      ...services,
      keyValueStore: interceptCalls(readableStore, ['setItem', 'removeItem'], write),
      healthStore: interceptCalls(services.healthStore, HEALTH_CALLS, callHealth),
      watchInbox: interceptCalls(services.watchInbox, INBOX_CALLS, callIfAlive),
    });
    appProcess.stop = appProcess.model.start();
    currentProcess = appProcess;
  }

  function releaseHealthCalls() {
    stalledHealthCalls.splice(0).forEach((resolve) => resolve());
  }

  return {
    launchProcess,
    getProcess: () => currentProcess,
    /** `kind` is `crash`, `reject`, or `rejectAfterWrite`, which AsyncStorage can do. Null ends the faults. */
    setWriteFault: (fault) => {
      writeFault = fault && { ...fault };
    },
    /** Delays each of the next writes by a number of microtasks, so that writes that overlap can finish out of order. */
    delayWrites: (tickCounts) => {
      writeDelayTicks = [...tickCounts];
    },
    setHealthStalled: (isStalled) => {
      isHealthStalled = isStalled;
      releaseHealthCalls();
    },
    releaseHealthCalls,
  };
}
