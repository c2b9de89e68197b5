// The globals that React Native and Expo provide on a phone and hermes-engine-cli lacks.
import { Buffer } from 'buffer';

import { TextDecoder } from 'expo/src/winter/TextDecoder';

globalThis.global = globalThis;
globalThis.console = { log: print, warn: print, error: print };
globalThis.performance = { now: Date.now };
// The engine's own setImmediate drops the arguments.
const scheduleTask = globalThis.setImmediate;
globalThis.setImmediate = (callback, ...args) => scheduleTask(() => callback(...args));
globalThis.TextDecoder = TextDecoder;
globalThis.TextEncoder = class {
  encode(text) {
    return new Uint8Array(Buffer.from(text));
  }
};
globalThis.atob = (text) => Buffer.from(text, 'base64').toString('latin1');
// eslint-disable-next-line no-extend-native
Object.defineProperty(Array.prototype, 'at', {
  value(index) {
    return this[index < 0 ? this.length + index : index];
  },
});
