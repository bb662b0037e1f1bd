import { format } from 'node:util';

// Messages are collected rather than thrown, because React and promise handlers swallow errors.
let messages = [];

function recordMessage(...values) {
  messages.push(format(...values));
}

beforeEach(() => {
  messages = [];
  console.error = recordMessage;
  console.warn = recordMessage;
});

afterEach(() => {
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n\n')}`);
});
