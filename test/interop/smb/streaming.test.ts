import { execFile } from "node:child_process";
import { hash, randomBytes } from "node:crypto";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { describe, expect, it } from "vitest";
import { findProgram } from "~test/find-program";
import { createSharedDirectory, openTestShare, startTestSamba } from "./samba-fixtures";

/** Far more than the socket buffers and the read-ahead hold. */
const LARGE_FILE_BYTES = 64 * 1024 * 1024;

const sharedDirectory = createSharedDirectory();

async function runFfmpeg(...parameters: string[]): Promise<string> {
	const { stdout } = await promisify(execFile)(findProgram("ffmpeg"), [
		"-v",
		"error",
		...parameters,
	]);
	return stdout;
}

function computeFrameHash(input: string, positionSec: number): Promise<string> {
	return runFfmpeg(
		"-ss",
		String(positionSec),
		"-i",
		input,
		..."-frames:v 1 -abort_on empty_output -f md5 -".split(" "),
	);
}

describe("streaming from Samba", () => {
	it.each(["[G] 100% a+b é.mkv", "film.mp4"])(
		"lets ffmpeg seek in %s to the same frame as on disk",
		async (name) => {
			const filePath = join(sharedDirectory, name);
			await runFfmpeg(
				..."-f lavfi -i testsrc2=duration=60:rate=10 -c:v mpeg4 -q:v 2".split(" "),
				filePath,
			);
			const share = openTestShare(
				await startTestSamba(sharedDirectory, "server signing = mandatory"),
			);

			const { url } = await share.getStreamUrl(name);

			expect(await computeFrameHash(url, 47.3)).toBe(await computeFrameHash(filePath, 47.3));
		},
	);

	it("completes an HTTP response across a server restart", async () => {
		const content = randomBytes(LARGE_FILE_BYTES);
		writeFileSync(join(sharedDirectory, "large.mkv"), content);
		const server = await startTestSamba(sharedDirectory);
		const { url } = await openTestShare(server).getStreamUrl("large.mkv");
		const response = await fetch(url);

		await server.restart();

		expect(hash("sha256", await response.bytes())).toBe(hash("sha256", content));
	});

	it("refuses to continue in a file that changed during a restart", async () => {
		const filePath = join(sharedDirectory, "replaced.mkv");
		writeFileSync(filePath, "first version");
		const server = await startTestSamba(sharedDirectory);
		const reader = await openTestShare(server).openReader("replaced.mkv");

		await server.restart();
		writeFileSync(filePath, "the second version");

		await expect(reader.readRange(0, 5)).rejects.toMatchObject({ code: "unreadable_file" });
	});

	it("reports a missing file before it returns a URL", async () => {
		const share = openTestShare(await startTestSamba(sharedDirectory));

		await expect(share.getStreamUrl("missing.mkv")).rejects.toMatchObject({ code: "not_found" });
	});
});
