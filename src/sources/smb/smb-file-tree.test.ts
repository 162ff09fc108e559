import * as fc from "fast-check";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { getErrorCode } from "~/models/app-error";
import { readAndClose } from "~/services/range-reader";
import type { SmbShare } from "~/services/smb-share";
import {
	createFakeSmbTransport,
	FAKE_FILE_CONTENT,
	type FakeSmbOptions,
	type ResponseFilter,
	replaceStatus,
} from "~test/fakes/fake-smb-server";
import { nodeSmbPlatform } from "~test/fakes/node-smb-platform";
import { encodeFrame } from "./protocol/framing";
import { Command } from "./protocol/header";
import { Status } from "./protocol/status";
import { encodeAscii } from "./protocol/wire-format";
import { createSmbFileTree } from "./smb-file-tree";

const PROPERTY_OPTIONS = { seed: 445, numRuns: 1000 };
/** The responses to a handshake, one listing and one read. */
const RESPONSE_COUNT = 11;

function openShare(
	options: FakeSmbOptions = {},
	startTimer = nodeSmbPlatform.startTimer,
): SmbShare {
	return createSmbFileTree(
		{ ...nodeSmbPlatform, tcp: createFakeSmbTransport(options), startTimer },
		{ host: "nas.test", port: 445, shareName: "media", directory: "" },
		{ username: "", password: "", domain: "" },
	);
}

function readFile(share: SmbShare): Promise<Uint8Array> {
	return readAndClose(share.openReader("film.mkv"), (reader) => reader.readRange(0, 100));
}

/** Lists and reads with every timer elapsed, and returns "success", an error code or "pending". */
async function getOutcome(filterResponse: ResponseFilter): Promise<string> {
	const share = openShare({ filterResponse });
	const outcome = share
		.listDirectory("")
		.then(() => readFile(share))
		.then(() => "success", getErrorCode);
	await vi.runAllTimersAsync();
	return Promise.race([outcome, "pending"]);
}

function alterResponse(
	responseIndex: number,
	alterMessage: (message: Uint8Array) => Uint8Array,
): ResponseFilter {
	let index = 0;
	return (message) => [encodeFrame(index++ === responseIndex ? alterMessage(message) : message)];
}

function filterFirstRead(filterResponse: ResponseFilter): ResponseFilter {
	let readCount = 0;
	return (message, command) =>
		command === Command.READ && readCount++ === 0
			? filterResponse(message, command)
			: [encodeFrame(message)];
}

beforeEach(() => {
	vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
});

describe("createSmbFileTree", () => {
	it("returns a short range at the end of the file", async () => {
		expect(await readFile(openShare())).toEqual(FAKE_FILE_CONTENT);
	});

	it("omits irregular names from a listing", async () => {
		const share = openShare({ fileNames: [".", "..", "", "a/b.mkv", "..\\c.mkv", "film.mkv"] });

		expect(await share.listDirectory("")).toMatchObject([{ name: "film.mkv" }]);
	});

	it("rejects at once when the signal aborts during the handshake", async () => {
		const controller = new AbortController();
		const listing = openShare({ filterResponse: () => [] }).listDirectory("", controller.signal);

		controller.abort();

		await expect(listing).rejects.toMatchObject({ name: "AbortError" });
	});

	it("does not reconnect after it is closed", async () => {
		const share = openShare();
		const reader = await share.openReader("film.mkv");

		share.close();

		await expect(reader.readRange(0, 1)).rejects.toMatchObject({ code: "unreachable" });
	});

	it("times out if the server never responds", async () => {
		expect(await getOutcome(() => [])).toBe("timeout");
	});

	it("times out by the platform's timer while JavaScript timers are stopped", async () => {
		const share = openShare({ filterResponse: () => [] }, (callback) => {
			const immediate = setImmediate(callback);
			return { cancel: () => clearImmediate(immediate) };
		});

		await expect(share.listDirectory("")).rejects.toMatchObject({ code: "timeout" });
	});

	it("times out if the server grants no credits", async () => {
		expect(await getOutcome((message) => [encodeFrame(message.fill(0, 14, 16))])).toBe("timeout");
	});

	it("reports a server of another protocol", async () => {
		expect(await getOutcome(() => [encodeAscii("HTTP/1.1 400 Bad Request\r\n\r\n")])).toBe(
			"not_smb",
		);
	});

	it("waits for the final response after an interim one", async () => {
		const filter = filterFirstRead((message) =>
			[replaceStatus(message, Status.PENDING), message].map(encodeFrame),
		);

		expect(await getOutcome(filter)).toBe("success");
	});

	it("reconnects when the session expires during a read", async () => {
		const filter = filterFirstRead((message) => [
			encodeFrame(replaceStatus(message, Status.NETWORK_SESSION_EXPIRED)),
		]);

		expect(await getOutcome(filter)).toBe("success");
	});

	it("reconnects when a read gets no response", async () => {
		expect(await getOutcome(filterFirstRead(() => []))).toBe("success");
	});
});

describe("a malformed SMB response", () => {
	const responseIndex = fc.nat(RESPONSE_COUNT - 1);

	async function expectKnownOutcome(filterResponse: ResponseFilter): Promise<void> {
		expect(await getOutcome(filterResponse)).not.toBeOneOf(["unknown", "pending"]);
	}

	it("ends in success or an AppError when it is truncated", async () => {
		const property = fc.asyncProperty(responseIndex, fc.nat(), (index, length) =>
			expectKnownOutcome(
				alterResponse(index, (message) => message.subarray(0, length % message.length)),
			),
		);

		await fc.assert(property, PROPERTY_OPTIONS);
	});

	it("ends in success or an AppError when bytes are replaced", async () => {
		const replacements = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1 });
		const property = fc.asyncProperty(responseIndex, replacements, (index, pairs) =>
			expectKnownOutcome(
				alterResponse(index, (message) =>
					pairs.reduce(
						(bytes, [offset, value]) => bytes.with(offset % bytes.length, value),
						message,
					),
				),
			),
		);

		await fc.assert(property, PROPERTY_OPTIONS);
	});

	it("never hangs or crashes when the stream is arbitrary bytes", async () => {
		const property = fc.asyncProperty(fc.array(fc.uint8Array()), (chunks) =>
			expectKnownOutcome(() => chunks),
		);

		await fc.assert(property, PROPERTY_OPTIONS);
	});
});
