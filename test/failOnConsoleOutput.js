const { format } = require('node:util');

const libraryMessages = [
  // LiteRT logs its progress through console.error.
  /^(INFO|WARNING): /,
  // react-native-modal imports it.
  /^InteractionManager has been deprecated/,
];

let messages = [];

beforeEach(() => {
  messages = [];
  const recordMessage = (...values) => messages.push(format(...values));
  console.error = recordMessage;
  console.warn = recordMessage;
});

afterEach(() => {
  const unexpectedMessages = messages.filter(
    (message) => !libraryMessages.some((pattern) => pattern.test(message)),
  );
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${unexpectedMessages.join('\n')}`);
  }
});
