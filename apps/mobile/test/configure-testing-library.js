const { configure } = require('@testing-library/react-native');

// The default of 1 s expires on a loaded machine.
configure({ asyncUtilTimeout: 10_000 });
