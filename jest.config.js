const ES_MODULE_PACKAGES = [
	"@exodus",
	"@expo",
	"@noble",
	"@hono",
	"@react-native",
	"@shopify",
	"entities",
	"expo",
	"hono",
	"iconsax",
	"iso-639-2",
	"jotai",
	"jschardet",
	"p-queue",
	"p-timeout",
	"pretty-bytes",
	"react-native",
	"standard-navigation",
	"txml",
];

module.exports = {
	// The default leaves one core idle, which is half of a two-core machine.
	maxWorkers: "100%",
	testTimeout: 120_000,
	projects: ["ios", "android"].map((platform) => ({
		displayName: platform,
		preset: `jest-expo/${platform}`,
		resolver: "react-native-reanimated/jest/resolver",
		testMatch: ["<rootDir>/test/screens/**/*.test.{ts,tsx}"],
		moduleNameMapper: {
			"^~/(.*)$": "<rootDir>/src/$1",
			"^~(dev|test)/(.*)$": "<rootDir>/$1/$2",
			// Its `react-native` entry, which Metro and its own mock load. `main` is a second copy.
			"^react-native-reanimated$": "react-native-reanimated/src",
		},
		transformIgnorePatterns: [
			`/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")}))`,
			"/node_modules/@react-native/babel-preset/",
		],
		// A global lookup is slow inside Jest's sandbox, and React and drizzle make millions.
		sandboxInjectedGlobals: ["Array", "Error", "Math", "Object", "Reflect", "Symbol"],
		// The streams polyfill keeps the first `queueMicrotask` that it calls. A fake one stalls later tests.
		fakeTimers: { doNotFake: ["queueMicrotask"] },
		setupFiles: ["<rootDir>/test/screens/setup/native-mocks.js"],
		setupFilesAfterEnv: [
			"<rootDir>/test/screens/setup/router.js",
			"<rootDir>/test/screens/setup/timers.js",
		],
	})),
};
