import { sumBy } from 'es-toolkit/math';
import { delay } from 'es-toolkit/promise';

/** The read limit of the most restrictive Android devices, and AsyncStorage's default size cap. */
const ANDROID_READ_LIMIT_BYTES = 1024 * 1024;
export const ANDROID_DEFAULT_SIZE_CAP_BYTES = 6 * 1024 * 1024;

/** An in-memory AsyncStorage with Android's limits. The default cap is the app's configured one. */
export function createFakeKeyValueStore({
  readLimitBytes = ANDROID_READ_LIMIT_BYTES,
  sizeCapBytes = 256 * 1024 * 1024,
} = {}) {
  const values = new Map();
  const writes = [];
  let shouldFailNextRead = false;
  let shouldFailNextWrite = false;
  let writeDelayMilliseconds = 0;
  let stepCount = 0;
  let fault = null;

  /** Runs one step: a read, a write, or the removal of one key. */
  function runStep(operation) {
    const stepIndex = stepCount;
    stepCount += 1;
    if (fault === null || stepIndex < fault.stepIndex) return operation();
    if (stepIndex > fault.stepIndex && fault.kind !== 'kill') return operation();
    if (fault.kind === 'failAfterEffect') operation();
    throw new Error(`Injected ${fault.kind} at step ${stepIndex}`);
  }

  function injectFault(kind, stepOffset) {
    fault = { kind, stepIndex: stepCount + stepOffset };
  }

  function writeValue(key, value) {
    const byteCount = Buffer.byteLength(value);
    const otherByteCount = sumBy([...values], ([otherKey, otherValue]) =>
      otherKey === key ? 0 : Buffer.byteLength(otherValue),
    );
    if (otherByteCount + byteCount > sizeCapBytes) throw new Error('database or disk is full');
    // The native stores hold UTF-8, which replaces half of a surrogate pair with U+FFFD.
    values.set(key, value.toWellFormed());
    writes.push({ key, byteCount });
  }

  function readValue(key) {
    const value = values.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > readLimitBytes) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  return {
    /** The stored text by key. Changing it directly bypasses limits and faults. */
    values,
    /** Every successful `setItem` as `{ key, byteCount }`. */
    writes,
    failNextRead() {
      shouldFailNextRead = true;
    },
    /** Fails the next `setItem` that starts; one that is already delayed is unaffected. */
    failNextWrite() {
      shouldFailNextWrite = true;
    },
    setWriteDelay(milliseconds) {
      writeDelayMilliseconds = milliseconds;
    },
    getStepCount: () => stepCount,
    /** Rejects one step without effect. `stepOffset` 0 is the next step. */
    failAtStep: (stepOffset) => injectFault('fail', stepOffset),
    /** Rejects one step although it took effect. */
    failAfterEffectAtStep: (stepOffset) => injectFault('failAfterEffect', stepOffset),
    /** Rejects that step and all later ones without effect, until `clearFault`. */
    killAtStep: (stepOffset) => injectFault('kill', stepOffset),
    clearFault() {
      fault = null;
    },

    async getItem(key) {
      const shouldFail = shouldFailNextRead;
      shouldFailNextRead = false;
      if (shouldFail) throw new Error(`Injected failure reading ${key}`);
      return runStep(() => readValue(key));
    },
    async setItem(key, value) {
      const shouldFail = shouldFailNextWrite;
      shouldFailNextWrite = false;
      if (writeDelayMilliseconds > 0) await delay(writeDelayMilliseconds);
      if (shouldFail) throw new Error(`Injected failure writing ${key}`);
      runStep(() => writeValue(key, value));
    },
    async getAllKeys() {
      return runStep(() => [...values.keys()]);
    },
    async multiRemove(keys) {
      if (keys.length === 0) throw new Error('Expected a non-empty array of keys');
      for (const key of keys) runStep(() => values.delete(key));
    },
  };
}
