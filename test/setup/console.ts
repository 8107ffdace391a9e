import { format } from 'node:util';

// A console error or warning fails its test. A test that expects one mocks that console method.
const problems: string[] = [];

function recordProblem(...parts: unknown[]): void {
  problems.push(new Error(format(...parts)).stack ?? '');
}

beforeEach(() => {
  console.error = recordProblem;
  console.warn = recordProblem;
});

afterEach(() => {
  const messages = problems.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n\n')}`);
});
