import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { updateSource } from "~/database/source-repository";
import { clearCache } from "~/domain/cache/cache";
import { AppError } from "~/models/app-error";
import type { Source } from "~/models/source";
import type { TestContext } from "../factories/context";
import { createFolderContext } from "../factories/local-folders";
import { createSourceContext, createSourceItem } from "../factories/sources";
import { renderApp } from "./render-app";
import { createAppStateEmitter, pressByRole } from "./screen-actions";

function createRemoteContext() {
	return createSourceContext([createSourceItem("Clip")]);
}

async function openLibrary(context: TestContext, source: Source) {
	await renderApp(context, "/sources");
	await fireEvent.press(await screen.findByText(source.name));
}

describe("Sources", () => {
	it("shows a source's type, size and last sync", async () => {
		const { context } = await createFolderContext(["A.mp4", "B/C.mp4"]);

		await renderApp(context, "/sources");

		expect(
			await screen.findByRole("button", { name: /Local folder • 2 videos.*Synced just now/ }),
		).toBeOnTheScreen();
	});

	it.each([
		["unreachable", "Unreachable • synced just now"],
		["timeout", "Server not responding • synced just now"],
		["auth_failed", "Sign-in expired"],
	] as const)("describes a sync that fails with %s", async (errorCode, expectedText) => {
		const { context, client } = await createRemoteContext();
		jest
			.spyOn(client, "testConnection")
			.mockRejectedValue(new AppError(errorCode, "The test failed"));

		await renderApp(context, "/sources");

		expect(await screen.findByText(expectedText)).toBeOnTheScreen();
	});

	it("marks a remote source unreachable when the device goes offline", async () => {
		const { context } = await createRemoteContext();
		await renderApp(context, "/sources");
		await screen.findByText("Synced just now");

		await act(() => context.networkMonitor.update({ isConnected: false }));

		expect(await screen.findByText(/^Unreachable/)).toBeOnTheScreen();
	});

	it("rescans a folder when the app returns to the foreground", async () => {
		const { context, tree } = await createFolderContext([]);
		const emitAppState = createAppStateEmitter();
		await renderApp(context, "/sources");
		await screen.findByText("Synced just now");
		tree.writeFile("New.mp4");

		await emitAppState("active");

		expect(await screen.findByText("Local folder • 1 video")).toBeOnTheScreen();
	});

	it("stops a scan", async () => {
		const { context, client } = await createRemoteContext();
		client.mode = "hanging";
		await renderApp(context, "/sources");

		await pressByRole("button", "Stop scanning NAS");

		expect(screen.getByText("Synced just now")).toBeOnTheScreen();
	});

	it("restores a lost grant through Re-add", async () => {
		const { context } = await createFolderContext(["A.mp4"]);
		context.folderAccess.grantedBookmarks.clear();
		await renderApp(context, "/sources");
		await screen.findByText("Access lost – re-add folder");

		await pressByRole("button", "Re-add");

		expect(await screen.findByText("Synced just now")).toBeOnTheScreen();
	});

	it("renames a source", async () => {
		const { context } = await createFolderContext([]);
		await renderApp(context, "/sources");
		await pressByRole("button", "More options for Videos");
		await pressByRole("button", "Rename");

		await fireEvent.changeText(await screen.findByDisplayValue("Videos"), " Camera ");
		await pressByRole("button", "Save");

		expect(await screen.findByText("Camera")).toBeOnTheScreen();
	});

	it("removes a source after confirmation", async () => {
		const { context } = await createFolderContext(["A.mp4"]);
		await renderApp(context, "/sources");
		await pressByRole("button", "More options for Videos");
		await pressByRole("button", "Remove");
		await screen.findByText(/The folder and its videos stay where they are/);

		await pressByRole("button", "Remove");

		expect(await screen.findByText("No sources yet")).toBeOnTheScreen();
	});
});

describe("Artwork", () => {
	it("is retried once its source is reachable again", async () => {
		const { context, source } = await createRemoteContext();
		context.networkMonitor.update({ isConnected: false });
		await updateSource(context.database, source.id, { status: "unreachable" });
		await openLibrary(context, source);
		await screen.findByTestId("artwork-placeholder");

		await act(() => context.networkMonitor.update({ isConnected: true }));

		await waitFor(() => expect(context.thumbnailGenerator.requests).toHaveLength(1));
	});

	it("is generated again after the cache is cleared", async () => {
		const { context, source } = await createFolderContext(["A.mp4"]);
		await openLibrary(context, source);
		await waitFor(() => expect(context.fileStorage.files.size).toBe(1));

		await act(() => clearCache(context));

		await waitFor(() => expect(context.thumbnailGenerator.requests).toHaveLength(2));
	});
});
