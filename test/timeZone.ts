import { runInThisContext } from 'node:vm';

// A test's `process.env` is a copy. Only an assignment to the real one changes the zone of `Date`.
const { env } = runInThisContext('process') as NodeJS.Process;

/** Sets the device's IANA time zone for the tests of the enclosing block. */
export function setTimeZone(timeZone: string): void {
  const originalTimeZone = env.TZ;
  beforeAll(() => {
    env.TZ = timeZone;
  });
  afterAll(() => {
    if (originalTimeZone === undefined) delete env.TZ;
    else env.TZ = originalTimeZone;
  });
}
