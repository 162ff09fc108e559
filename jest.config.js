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
		},
		transformIgnorePatterns: [
			`/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")}))`,
			"/node_modules/@react-native/babel-preset/",
		],
		setupFiles: ["<rootDir>/test/screens/setup/native-mocks.js"],
		setupFilesAfterEnv: ["<rootDir>/test/screens/setup/router.js"],
	})),
};
