import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { parseDirectoryListing } from "~/formats/webdav/directory-listing";
import { getDataPath } from "./data-directory";

function readRecording(fileName: string): string {
	return readFileSync(getDataPath("recorded", "webdav", fileName), "utf8");
}

describe.each(["apache", "nginx", "rclone"])("listings recorded from %s", (serverName) => {
	const expectedNames: string[] = JSON.parse(readRecording("expected-names.json"));

	function listDirectory(directoryName: string) {
		return parseDirectoryListing(
			readRecording(`${serverName}-${directoryName}.xml`),
			`/dav/${directoryName}/`,
		);
	}

	it.each([
		["files", false],
		["directories", true],
	])("have the exact names of their %s", async (directoryName, isDirectory) => {
		const entries = await listDirectory(directoryName);

		expect(entries.map((entry) => [entry.name, entry.isDirectory]).sort()).toEqual(
			expectedNames.map((name) => [name, isDirectory]).sort(),
		);
	});

	it("have no entries for an empty directory", async () => {
		expect(await listDirectory("empty")).toEqual([]);
	});
});

describe("listings of other servers", () => {
	it.each([
		["empty-multistatus.xml", "/", []],
		[
			"propfind-float-like-displayname.xml",
			"/remote.php/dav/files/admin/",
			[{ name: "1", isDirectory: true }],
		],
		["propfind-numeric-displayname.xml", "/remote.php/dav/files/admin/1/", []],
		["propfind-href-html-entities.xml", "/files/", [{ name: "&amp;.md", isDirectory: false }]],
		["propfind-href-with-query.xml", "/files/", [{ name: "some file", isDirectory: false }]],
		[
			"propfind-nextcloud-share-attributes.xml",
			"/remote.php/dav/files/user1/",
			[{ name: "New folder", isDirectory: true }],
		],
		[
			"propfind-too-early.xml",
			"/remote.php/webdav/notes/",
			[{ name: "still-processing.md", sizeBytes: 1001 }],
		],
		["seafile-propfind.xml", "/seafdav/", [{ name: "Ma bibliothèque", isDirectory: true }]],
	])("%s at %s has the expected entries", async (fileName, requestPath, expectedEntries) => {
		expect(await parseDirectoryListing(readRecording(fileName), requestPath)).toMatchObject(
			expectedEntries,
		);
	});

	it("a 404 inside a 207 fails with not_found", async () => {
		await expect(
			parseDirectoryListing(readRecording("nginx-not-found.xml"), "/p-nice/does-not-exist/"),
		).rejects.toMatchObject({ code: "not_found" });
	});
});
