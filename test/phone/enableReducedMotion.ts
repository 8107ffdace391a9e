// Reanimated's native module sets this global, which the library reads once, on import.
Object.assign(globalThis, { _REANIMATED_IS_REDUCED_MOTION: true });

// On import, a development build of the library also logs a notice about the setting.
const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
jest.requireActual('react-native-reanimated');
consoleWarn.mockRestore();
