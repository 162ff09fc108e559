import { describe, expect, it } from "vitest";
import { createMemoryReader } from "~/services/memory-reader";
import { readStrm } from "./read-strm";

const url = "https://example.com/My%20Film.mkv";

function readText(text: string, encoding: BufferEncoding = "utf8") {
	return readStrm(createMemoryReader(Buffer.from(text, encoding)));
}

describe("readStrm", () => {
	it.each([
		["no final newline", url],
		["a BOM and CRLF", `\ufeff${url}\r\n`],
		["blank lines and padding", `\r\r \t${url} \r`],
		["comments", `#EXTM3U\n#EXTINF:60,Film\n#KODIPROP:mimetype=video/mp4\n${url}`],
		["a second URL", `${url}\nhttps://example.com/other.mkv`],
		["an unencoded space", "https://example.com/My Film.mkv"],
		["the quotes of a shell's echo", `"${url}" \r\n`],
		["an empty suffix", `${url}|`],
	])("reads a file with %s", async (_description, text) => {
		expect(await readText(text)).toEqual({ url, headers: {} });
	});

	it.each(["utf8", "utf16le"] as const)("reads CJK in %s", async (encoding) => {
		expect((await readText("\ufeffhttp://nas/海.mkv", encoding)).url).toBe(
			"http://nas/%E6%B5%B7.mkv",
		);
	});

	it.each([
		[
			"User-Agent=Kodi%2F21 (X11)&Referer=https://example.com/?a=1",
			{ "User-Agent": "Kodi/21 (X11)", Referer: "https://example.com/?a=1" },
		],
		["Cookie=a=100%; b=é", { Cookie: "a=100%; b=%C3%A9" }],
		["auth=any&seekable=0", {}],
	])("reads the suffix |%s as headers", async (suffix, headers) => {
		expect(await readText(`${url}|${suffix}`)).toEqual({ url, headers });
	});

	it("moves credentials from the URL to a header", async () => {
		expect(await readText("http://ana:p%40ss@nas/a.mkv")).toEqual({
			url: "http://nas/a.mkv",
			headers: { Authorization: `Basic ${btoa("ana:p@ss")}` },
		});
	});

	it.each([
		["", "empty_strm"],
		["\ufeff\r\n# A comment\r\n", "empty_strm"],
		["rtsp://camera/stream", "unsupported_scheme"],
		["plugin://plugin.video.example/", "unsupported_scheme"],
		["Films/Harbour.mkv", "unsupported_scheme"],
		["/volume1/Films/Harbour.mkv", "address_is_file_path"],
		["\\\\nas\\Films\\Harbour.mkv", "address_is_file_path"],
		[`${url}|Cookie=a%0D%0AHost: other`, "invalid_link_header"],
		[`#KODIPROP:inputstream.adaptive.license_type=clearkey\n${url}`, "drm_protected"],
	])("rejects %j with %s", async (text, code) => {
		await expect(readText(text)).rejects.toMatchObject({ code });
	});

	it("rejects a file over 1 MiB", async () => {
		await expect(readText(url.padEnd(2 ** 20 + 1))).rejects.toMatchObject({ code: "too_large" });
	});
});
