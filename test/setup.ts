import { format } from 'node:util';

import * as fc from 'fast-check';

import { DEFAULT_TIME_ZONE, setTimeZone } from './time';

fc.configureGlobal({ seed: 20260614 });
setTimeZone(DEFAULT_TIME_ZONE);

let consoleMessages: string[] = [];

beforeEach(() => {
  setTimeZone(DEFAULT_TIME_ZONE);
  consoleMessages = [];
  for (const method of ['warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

// A test that expects a warning replaces the spy's implementation and asserts on its calls.
afterEach(() => {
  if (consoleMessages.length > 0)
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
});
