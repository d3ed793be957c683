/**
 * A fake of react-native-worklets. As on a phone, a worklet runs from the source
 * and closure that the Babel plugin serialized, and can reach a function that is
 * not a worklet only through `scheduleOnRN`.
 */
import { createContext, runInContext } from 'node:vm';

export const workletConsole = { error: jest.fn() };

const workletContext = createContext({ console: workletConsole });
const scheduledCalls = [];

function createRemoteFunction(original) {
  function remoteFunction() {
    throw new Error(`A worklet called non-worklet '${original.name}'.`);
  }
  return Object.assign(remoteFunction, { original });
}

function copyToWorkletRuntime(value) {
  if (typeof value !== 'function' || value === scheduleOnRN) {
    return value;
  }
  if (value.__workletHash === undefined) {
    return createRemoteFunction(value);
  }
  return runInContext(value.__initData.code, workletContext).bind({
    __closure: value.__closure?.map(copyToWorkletRuntime),
  });
}

export function scheduleOnRN(remoteFunction, ...args) {
  scheduledCalls.push(() => remoteFunction.original(...args));
}

export function scheduleOnRuntime(_runtime, worklet) {
  copyToWorkletRuntime(worklet)();
}

export function createWorkletRuntime() {
  return {};
}

/** Runs the calls that worklets have queued for the JavaScript thread. */
export function flushScheduledCalls() {
  scheduledCalls.splice(0).forEach(runCall => runCall());
}
