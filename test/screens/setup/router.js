require("expo-router/testing-library");

// expo-router installs Reanimated's mock, which lacks the shared value API.
jest.dontMock("react-native-reanimated");
const reanimated = require("react-native-reanimated");
reanimated.setUpTests();
// The slider and the sheet pass dependency arrays, which Reanimated warns about on each render.
reanimated.configureReanimatedLogger({ level: reanimated.ReanimatedLogLevel.error });
