const { format } = require('node:util');

let messages = [];

beforeEach(() => {
  messages = [];
  const recordMessage = (...values) => messages.push(format(...values));
  console.error = recordMessage;
  console.warn = recordMessage;
});

afterEach(() => {
  // LiteRT writes its INFO and WARNING lines to console.error.
  const unexpectedMessages = messages.filter((message) => !/^(INFO|WARNING): /.test(message));
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${unexpectedMessages.join('\n')}`);
  }
});
