import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll } from "vitest";
import { findProgram } from "~test/find-program";

export interface MuxingDirectory {
	/** Runs `command`, whose arguments contain no spaces, and returns its standard output. */
	runCommand(command: string): string;
	readFile(fileName: string): Uint8Array;
}

/** Creates a temporary directory with `files` and `source.mp4`: 30 s of H.264 and AAC. */
export function createMuxingDirectory(files: Record<string, string | Uint8Array>): MuxingDirectory {
	const directory = mkdtempSync(join(tmpdir(), "spoolight-muxing-"));
	afterAll(() => rmSync(directory, { recursive: true }));
	for (const [fileName, content] of Object.entries(files)) {
		writeFileSync(join(directory, fileName), content);
	}

	function runCommand(command: string): string {
		const [programName = "", ...args] = command.split(/\s+/);
		return execFileSync(findProgram(programName), args, { cwd: directory, encoding: "utf8" });
	}

	runCommand(
		"ffmpeg -v error -f lavfi -i testsrc2=size=160x90:rate=10 -f lavfi -i sine=sample_rate=8000 -t 30 -preset ultrafast -g 20 source.mp4",
	);
	return {
		runCommand,
		readFile: (fileName) => new Uint8Array(readFileSync(join(directory, fileName))),
	};
}
