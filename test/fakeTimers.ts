/**
 * Installs fake timers unless the test already has. Lists, navigators and animations update from
 * timers, which then fire only while Testing Library advances them, whatever the machine's speed.
 */
export function ensureFakeTimers(): void {
  if (!('clock' in setTimeout)) jest.useFakeTimers();
}
