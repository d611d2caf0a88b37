const { configure } = require('@testing-library/react-native');

// The default of 1 s expires on a loaded machine.
configure({ asyncUtilTimeout: 10_000 });

// Polls, react-query, the navigator and FlashList update from real timers, which fire between the steps of a
// test, where no `act` can enclose them. Tests wait with `findBy`, so React's warning about that is turned off.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
