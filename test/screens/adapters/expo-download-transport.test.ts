import { setImmediate } from "node:timers/promises";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { ExpoDownloadTransport } from "~/adapters/expo-download-transport";
import { expoFileStorage } from "~/adapters/expo-file-storage";
import { createVideoBytes, FAULT_OFFSET } from "../../factories/downloads";
import { FakeFileServer } from "../../fakes/fake-file-server";
import { installFakeDownloadTask } from "./fake-native-download-task";

jest.mock("~/adapters/folder-access-module", () => require("./fake-folder-access-module"));

const VIDEO_BYTES = createVideoBytes("video");
const LOCATION = { url: "https://files.test/video.mp4?token=secret" };
const OUTPUT_PATH = "documents/downloads/video.mp4";
/** Only Android keeps its partial data through a failure or a termination. */
const OFFSET_AFTER_FAILURE = Platform.OS === "android" ? FAULT_OFFSET : 0;

async function createFixture() {
	const server = new FakeFileServer();
	server.writeFile("/video.mp4", VIDEO_BYTES);
	const system = installFakeDownloadTask(async (url, { headers }) =>
		server.handleRequest(new Request(url, { headers })),
	);
	await expoFileStorage.deletePath(OUTPUT_PATH);
	return { server, system, transport: new ExpoDownloadTransport() };
}

function transferVideo(
	transport: ExpoDownloadTransport,
	{ signal } = new AbortController(),
): Promise<void> {
	return transport.transferFile(LOCATION, {
		outputPath: OUTPUT_PATH,
		signal,
		onProgress: jest.fn(),
	});
}

/** Starts a transfer, and aborts it once it has stalled at `FAULT_OFFSET`. */
async function pauseTransfer(
	transport: ExpoDownloadTransport,
	server: FakeFileServer,
): Promise<void> {
	const controller = new AbortController();
	server.setFault("stall");
	const outcome = Promise.allSettled([transferVideo(transport, controller)]);
	while (!server.isStalled) {
		await setImmediate();
	}
	controller.abort();
	await jest.runOnlyPendingTimersAsync();
	expect(await outcome).toEqual([{ status: "rejected", reason: controller.signal.reason }]);
	server.setFault(null);
}

async function readOutput(): Promise<number[]> {
	return [...(await new File(expoFileStorage.getUri(OUTPUT_PATH)).bytes())];
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] }));

describe("ExpoDownloadTransport", () => {
	it("writes the response to outputPath", async () => {
		const { transport } = await createFixture();

		await transferVideo(transport);

		expect(await readOutput()).toEqual([...VIDEO_BYTES]);
	});

	it("reports the size of a paused transfer", async () => {
		const { transport, server } = await createFixture();

		await pauseTransfer(transport, server);

		expect(await transport.getPartialSizeBytes(OUTPUT_PATH)).toBe(FAULT_OFFSET);
	});

	it.each([
		[true, FAULT_OFFSET],
		[false, 0],
	])(
		"resumes a pause, with supportsRanges=%s, at offset %i",
		async (supportsRanges, expectedOffset) => {
			const { transport, server } = await createFixture();
			await pauseTransfer(transport, server);
			server.supportsRanges = supportsRanges;

			await transferVideo(transport);

			expect(server.startOffsets).toEqual([0, expectedOffset]);
			expect(await readOutput()).toEqual([...VIDEO_BYTES]);
		},
	);

	it(`resumes a lost connection at offset ${OFFSET_AFTER_FAILURE}`, async () => {
		const { transport, server } = await createFixture();
		server.setFault("reset");
		await expect(transferVideo(transport)).rejects.toMatchObject({ code: "unreachable" });
		server.setFault(null);

		await transferVideo(transport);

		expect(server.startOffsets).toEqual([0, OFFSET_AFTER_FAILURE]);
		expect(await readOutput()).toEqual([...VIDEO_BYTES]);
	});

	it(`resumes in a new process at offset ${OFFSET_AFTER_FAILURE}`, async () => {
		const { transport, server } = await createFixture();
		await pauseTransfer(transport, server);

		await transferVideo(new ExpoDownloadTransport());

		expect(server.startOffsets).toEqual([0, OFFSET_AFTER_FAILURE]);
		expect(await readOutput()).toEqual([...VIDEO_BYTES]);
	});

	it("repeats a pause that the native task lost", async () => {
		const { transport, server, system } = await createFixture();
		system.lostPauseCount = 1;

		await pauseTransfer(transport, server);

		expect(await transport.getPartialSizeBytes(OUTPUT_PATH)).toBe(FAULT_OFFSET);
	});

	it("leaves no partial data after discardPartialData", async () => {
		const { transport, server, system } = await createFixture();
		await pauseTransfer(transport, server);

		await transport.discardPartialData(OUTPUT_PATH);
		await setImmediate();

		expect(await transport.getPartialSizeBytes(OUTPUT_PATH)).toBe(0);
		expect(system.sessionStorage.files.size).toBe(0);
	});

	it("maps an HTTP status to its error code", async () => {
		const { transport, server } = await createFixture();
		server.deleteFile("/video.mp4");

		await expect(transferVideo(transport)).rejects.toMatchObject({ code: "not_found" });
	});

	it.each([
		["write failed: ENOSPC (No space left on device)", "not_enough_space"],
		["Kein Speicherplatz mehr (NSPOSIXErrorDomain 28)", "not_enough_space"],
		["Impossible d’écrire le fichier (NSURLErrorDomain -3003)", "not_enough_space"],
		[
			"Das Zertifikat für diesen Server ist ungültig. (NSURLErrorDomain -1202)",
			"certificate_invalid",
		],
		["Die Netzwerkverbindung wurde unterbrochen. (NSURLErrorDomain -1005)", "unreachable"],
	])("maps the native error %s to %s", async (message, expectedCode) => {
		const { transport, server, system } = await createFixture();
		server.setFault("reset");
		system.errorMessage = message;

		await expect(transferVideo(transport)).rejects.toMatchObject({ code: expectedCode });
	});

	it("keeps the URL's token out of an error", async () => {
		const { transport, server } = await createFixture();
		server.setFault("reset");

		await expect(transferVideo(transport)).rejects.toMatchObject({
			message: expect.not.stringContaining("secret"),
		});
	});
});
