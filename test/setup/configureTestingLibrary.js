const { configure } = require('@testing-library/react-native');

// The first render of a test file also compiles the screens that it loads.
jest.setTimeout(120_000);
configure({ asyncUtilTimeout: 20_000 });
