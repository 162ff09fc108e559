import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

/** Returns the path of the first of `programNames` that is installed, and throws if none is. */
export function findProgram(...programNames: string[]): string {
	// Debian installs servers in /usr/sbin, which is not on an ordinary user's PATH.
	const directories = [...(process.env.PATH ?? "").split(delimiter), "/usr/sbin"];
	const programPath = programNames
		.flatMap((name) => directories.map((directory) => join(directory, name)))
		.find(existsSync);
	if (!programPath) {
		throw new Error(`${programNames.join(" or ")} is not on PATH`);
	}
	return programPath;
}
