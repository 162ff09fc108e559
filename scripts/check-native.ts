/** Checks what can be checked of the phone builds without a native SDK: the bundles and the generated projects. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import {
	cpSync,
	existsSync,
	globSync,
	mkdtempSync,
	readFileSync,
	rmSync,
	statSync,
	symlinkSync,
} from "node:fs";
import { availableParallelism, tmpdir } from "node:os";
import { join, resolve } from "node:path";

const MAX_BUNDLE_BYTES = 12_000_000;
const PREBUILD_INPUTS = ["app.config.ts", "assets", "modules", "package.json", "plugins"];
const LIBRARY_MANIFEST_GLOB = "node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml";
const EXPECTED_ANDROID_PERMISSIONS = [
	"ACCESS_LOCAL_NETWORK",
	"ACCESS_NETWORK_STATE",
	"ACCESS_WIFI_STATE",
	"FOREGROUND_SERVICE",
	"FOREGROUND_SERVICE_MEDIA_PLAYBACK",
	"INTERNET",
	"VIBRATE",
];
const EXPECTED_IOS_USAGE_KEYS = ["NSLocalNetworkUsageDescription"];

function runExpo(expoArguments: string[], workingDirectory = "."): void {
	execFileSync(resolve("node_modules/.bin/expo"), expoArguments, {
		cwd: workingDirectory,
		stdio: ["ignore", "ignore", "inherit"],
	});
}

function checkBundle(platform: string, exportDirectory: string): void {
	const [bundlePath] = globSync(`${exportDirectory}/_expo/static/js/${platform}/*.hbc`);
	assert(bundlePath, `No Hermes bundle was exported for platform=${platform}`);
	const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")) as {
		sources: string[];
	};
	const sizeBytes = statSync(bundlePath).size;

	assert(sources.includes("/src/app/_layout.tsx"), `The ${platform} bundle lacks the routes`);
	assert.deepEqual(
		sources.filter((source) => /^\/?(dev|test)\//.test(source)),
		[],
	);
	assert(sizeBytes <= MAX_BUNDLE_BYTES, `The ${platform} bundle has sizeBytes=${sizeBytes}`);
	console.log(
		`${platform}: ${(sizeBytes / 1e6).toFixed(1)} MB of Hermes bytecode, none from dev/ or test/`,
	);
}

function findMatches(filePath: string, pattern: RegExp): (string | undefined)[] {
	return [...readFileSync(filePath, "utf8").matchAll(pattern)].map((match) => match[1]).sort();
}

/** Merges as Gradle does, except for the manifests of Maven dependencies, which only a build fetches. */
function listMergedPermissions(appManifestPath: string): (string | undefined)[] {
	const requestedNames = [appManifestPath, ...globSync(LIBRARY_MANIFEST_GLOB)].flatMap((path) =>
		findMatches(path, /<uses-permission\s+android:name="android\.permission\.(\w+)"/g),
	);
	const removedNames = findMatches(appManifestPath, /"android\.permission\.(\w+)"[^>]*"remove"/g);
	return [...new Set(requestedNames)].filter((name) => !removedNames.includes(name)).sort();
}

function checkPermissions(projectDirectory: string): void {
	for (const input of PREBUILD_INPUTS.filter(existsSync)) {
		cpSync(input, join(projectDirectory, input), { recursive: true });
	}
	symlinkSync(resolve("node_modules"), join(projectDirectory, "node_modules"));
	runExpo(["prebuild", "--no-install"], projectDirectory);

	const manifestPath = join(projectDirectory, "android/app/src/main/AndroidManifest.xml");
	assert.deepEqual(listMergedPermissions(manifestPath), EXPECTED_ANDROID_PERMISSIONS);

	const plistPath = join(projectDirectory, "ios/Spoolight/Info.plist");
	assert.deepEqual(findMatches(plistPath, /<key>(\w+UsageDescription)</g), EXPECTED_IOS_USAGE_KEYS);
	console.log("prebuild: both projects request only the expected permissions");
}

function checkLanAccess(projectDirectory: string): void {
	const readProjectFile = (path: string): string =>
		readFileSync(join(projectDirectory, path), "utf8");

	assert.match(
		readProjectFile("android/app/src/main/AndroidManifest.xml"),
		/android:networkSecurityConfig="@xml\/network_security_config"/,
	);
	assert.match(
		readProjectFile("android/app/src/main/res/xml/network_security_config.xml"),
		/cleartextTrafficPermitted="true".*<certificates src="user"/s,
	);
	assert.deepEqual(readProjectFile("ios/Spoolight/Info.plist").match(/NSAllows\w+/g), [
		"NSAllowsArbitraryLoads",
	]);
	console.log("prebuild: both projects allow plain HTTP, and Android trusts user certificates");
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), "spoolight-native-"));
try {
	const projectDirectory = join(temporaryDirectory, "project");
	checkPermissions(projectDirectory);
	checkLanAccess(projectDirectory);
	const exportDirectory = join(temporaryDirectory, "export");
	runExpo([
		"export",
		"--platform",
		"ios",
		"--platform",
		"android",
		"--source-maps",
		"--max-workers",
		String(availableParallelism()),
		"--output-dir",
		exportDirectory,
	]);
	checkBundle("ios", exportDirectory);
	checkBundle("android", exportDirectory);
} finally {
	rmSync(temporaryDirectory, { recursive: true });
}
