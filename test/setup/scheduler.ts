// React's scheduler captures `setImmediate` on import. With Node's, a render that a response starts
// spans a number of macrotasks that depends on the machine's speed, and can outlast `waitFor`.
// A microtask, which is also React Native's `setImmediate`, completes it before the next test step.
const nodeSetImmediate = globalThis.setImmediate;
Object.assign(globalThis, { setImmediate: (task: () => void) => Promise.resolve().then(task) });
jest.requireActual('scheduler');
globalThis.setImmediate = nodeSetImmediate;
