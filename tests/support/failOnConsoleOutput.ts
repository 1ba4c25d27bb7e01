import { format } from 'node:util';

// A test that expects output replaces the method: jest.spyOn(console, 'error').mockImplementation().
let messages: string[] = [];

function recordMessage(...parameters: unknown[]) {
  messages.push(format(...parameters));
}

beforeEach(() => {
  console.warn = recordMessage;
  console.error = recordMessage;
});

afterEach(() => {
  const unexpectedMessages = messages;
  messages = [];
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${unexpectedMessages.join('\n\n')}`);
  }
});
