import { format } from 'node:util';

const MAX_LINE_COUNT = 15;

// A test that expects output replaces the method: jest.spyOn(console, 'error').mockImplementation().
let messages: string[] = [];

function recordMessage(...parameters: unknown[]) {
  messages.push(
    format(...parameters)
      .split('\n', MAX_LINE_COUNT)
      .join('\n'),
  );
}

beforeEach(() => {
  console.warn = recordMessage;
  console.error = recordMessage;
});

afterEach(() => {
  const unexpectedMessages = [...new Set(messages)];
  messages = [];
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${unexpectedMessages.join('\n\n')}`);
  }
});
