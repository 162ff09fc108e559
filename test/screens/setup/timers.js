const { configure } = require("@testing-library/react-native");

// The default of 1 s is shorter than the app's polling intervals.
configure({ asyncUtilTimeout: 10_000 });

// `renderRouter` installs fake timers and leaves them for the next test.
beforeEach(() => jest.useRealTimers());
