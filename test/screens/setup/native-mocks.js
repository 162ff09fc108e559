require("react-native-unistyles/mocks");
require("@shopify/flash-list/jestSetup");

jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
// The real sheet never finishes opening under Jest; the end-to-end tests cover it.
jest.mock("@gorhom/bottom-sheet", () => ({
	__esModule: true,
	...require("@gorhom/bottom-sheet/mock"),
}));
