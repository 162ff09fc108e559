import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getSettings } from "~/database/settings-repository";
import { createTestContext } from "../factories/context";
import {
	addLinkedVideo,
	downloadVideo,
	mountFileServer,
	readDownloadedBytes,
} from "../factories/downloads";
import { renderApp } from "./render-app";
import { renderPlayer } from "./render-player";
import { expectTileTitles, pressByRole } from "./screen-actions";

async function createFixture() {
	const context = await createTestContext();
	const server = mountFileServer(context);
	return { context, server, ...(await addLinkedVideo(context, server, "Harbour")) };
}

describe("Downloads", () => {
	it("explains an empty list", async () => {
		await renderApp(await createTestContext(), "/downloads");

		expect(await screen.findByText("No downloads yet")).toBeOnTheScreen();
	});

	it("shows the total size", async () => {
		const { context, item } = await createFixture();
		await downloadVideo(context, item);

		await renderApp(context, "/downloads");

		expect(await screen.findByText("10 kB downloaded")).toBeOnTheScreen();
	});

	it("retries a download that lacked space", async () => {
		const { context, item } = await createFixture();
		context.fileStorage.freeSpaceBytes = 0;
		await downloadVideo(context, item);
		await renderApp(context, "/downloads");
		await screen.findByText("Not enough space");
		context.fileStorage.freeSpaceBytes = 64e9;

		await pressByRole("button", "Retry download, Harbour");

		expect(await screen.findByText("On this phone")).toBeOnTheScreen();
	});

	it("starts a waiting download when Wi-Fi returns", async () => {
		const { context, item } = await createFixture();
		context.networkMonitor.update({ isWifi: false });
		await downloadVideo(context, item);
		await renderApp(context, "/downloads");
		await screen.findByText("Paused • waiting for Wi-Fi");

		await act(() => context.networkMonitor.update({ isWifi: true }));

		expect(await screen.findByText("On this phone")).toBeOnTheScreen();
	});

	it("deletes a download after confirmation", async () => {
		const { context, item } = await createFixture();
		await downloadVideo(context, item);
		await renderApp(context, "/downloads");

		await pressByRole("button", "More options for Harbour");
		await pressByRole("button", "Delete download");
		await pressByRole("button", "Delete");

		expect(await screen.findByText("No downloads yet")).toBeOnTheScreen();
	});

	it("shows a banner while the phone is offline", async () => {
		const context = await createTestContext();
		context.networkMonitor.update({ isConnected: false });

		await renderApp(context, "/downloads");

		expect(await screen.findByText(/^Offline •/)).toBeOnTheScreen();
	});
});

describe("Library", () => {
	it("filters by finished downloads", async () => {
		const { context, server, item } = await createFixture();
		await addLinkedVideo(context, server, "Remote");
		await downloadVideo(context, item);
		await renderApp(context, `/library/${item.sourceId}`);

		await pressByRole("button", "Show downloaded only");

		await expectTileTitles(["Harbour"]);
	});
});

describe("Player", () => {
	it("downloads a remote file that it cannot open, for the compatibility player", async () => {
		const { context, item } = await createFixture();
		const engine = await renderPlayer(context, item.id);
		await act(() => engine.update({ status: "failed" }));

		await pressByRole("button", "Download to play");
		await fireEvent.press(await screen.findByText("Play in compatibility player"));

		await waitFor(() =>
			expect(context.engines[1]?.loadRequests[0]?.stream.url).toMatch(/^file:.*video\.mkv$/),
		);
	});
});

describe("Settings", () => {
	it("turns Wi-Fi only off", async () => {
		const context = await createTestContext();
		await renderApp(context, "/settings");

		await pressByRole("switch", "Download on Wi-Fi only");

		await screen.findByRole("switch", { name: "Download on Wi-Fi only", checked: false });
		expect(await getSettings(context.database)).toMatchObject({ downloadOnWifiOnly: false });
	});

	it("clears the cache and keeps downloads", async () => {
		const { context, item, bytes } = await createFixture();
		await downloadVideo(context, item);
		await context.fileStorage.writeFile(
			`cache/sources/${item.sourceId}/a.jpg`,
			new Uint8Array(2000),
		);
		await renderApp(context, "/settings");
		await screen.findByText("2 kB");

		await pressByRole("button", "Clear");
		await pressByRole("button", "Clear cache");

		expect(await screen.findByText("0 B")).toBeOnTheScreen();
		expect(await readDownloadedBytes(context, item)).toEqual(bytes);
	});
});
