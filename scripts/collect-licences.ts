/** Writes the licences of the app's npm dependencies to the file that Settings → About shows. */
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const OUTPUT_PATH = "src/pages/about/package-licences.json";
/** Dependencies that run on the build machine and are not part of the app. */
const BUILD_TOOL_PATTERN =
	/babel|metro|jest|hermes|codegen|plugin|^@types\/|^(typescript|yargs|glob|expo-build-properties|expo-modules-autolinking)$|^@expo\/(cli|config|fingerprint|image-utils|prebuild|local-build)/;

interface Manifest {
	name: string;
	license?: string;
	dependencies?: Record<string, string>;
}

function readManifest(packageDirectory: string): Manifest {
	return JSON.parse(readFileSync(join(packageDirectory, "package.json"), "utf8"));
}

function listDependencyDirectories(packageDirectory: string): string[] {
	return Object.keys(readManifest(packageDirectory).dependencies ?? {})
		.filter((name) => !BUILD_TOOL_PATTERN.test(name))
		.flatMap(
			(name) =>
				[join(packageDirectory, "node_modules", name), join("node_modules", name)].find(
					existsSync,
				) ?? [],
		);
}

function readLicenceText(packageDirectory: string): string {
	return readdirSync(packageDirectory, { withFileTypes: true })
		.filter((entry) => entry.isFile() && /^(licen[cs]e|notice)/i.test(entry.name))
		.map((entry) => readFileSync(join(packageDirectory, entry.name), "utf8"))
		.flatMap((text) => text.trim().split(/\n\s*\n/))
		.map((paragraph) => paragraph.trim().replace(/\s+/g, " "))
		.join("\n\n");
}

// A Set also iterates over the entries that are added during the loop.
const packageDirectories = new Set(listDependencyDirectories("."));
for (const packageDirectory of packageDirectories) {
	for (const dependencyDirectory of listDependencyDirectories(packageDirectory)) {
		packageDirectories.add(dependencyDirectory);
	}
}

const licencesByName = new Map(
	[...packageDirectories].map((packageDirectory) => {
		const { name, license = "" } = readManifest(packageDirectory);
		return [name, { name, spdxId: license, text: readLicenceText(packageDirectory) }];
	}),
);
const licences = [...licencesByName.values()].sort((first, second) =>
	first.name.localeCompare(second.name),
);
writeFileSync(OUTPUT_PATH, JSON.stringify(licences));
