import { fireEvent, screen } from "@testing-library/react-native";
import { listSourceSummaries } from "~/database/source-repository";
import { connectWebDav } from "~/domain/connections/connect-webdav";
import { addLink } from "~/domain/links/add-link";
import { AppError } from "~/models/app-error";
import {
	formatDavResponse,
	formatFileProperties,
	formatMultistatus,
} from "~dev/servers/multistatus-xml";
import { createTestContext } from "../factories/context";
import { renderApp } from "./render-app";
import { submitForm } from "./screen-actions";

const LISTING = formatMultistatus([
	formatDavResponse("/dav/Beach.mp4", formatFileProperties(1, 0)),
]);

/** Returns a context in which every request gets the same answer. */
async function createContextWithResponse(status: number, text: string) {
	const context = await createTestContext();
	const sendRequest = jest
		.spyOn(context.httpClient, "sendRequest")
		.mockImplementation(async ({ url }) => ({
			url,
			status,
			headers: new Headers(),
			body: Buffer.from(text),
		}));
	return { context, sendRequest };
}

describe("Web file share form", () => {
	async function openForm() {
		const { context, sendRequest } = await createContextWithResponse(207, LISTING);
		await renderApp(context, "/add-source");
		await fireEvent.press(await screen.findByText("Web file share"));
		return { context, sendRequest };
	}

	it("opens the new source's Library", async () => {
		await openForm();

		await submitForm({ "WebDAV address": "nas/dav" }, "Connect");

		expect(await screen.findByTestId("media-tile")).toHaveTextContent(/Beach/);
	});

	it("asks for a blank address", async () => {
		await openForm();

		await submitForm({ "WebDAV address": " " }, "Connect");

		expect(await screen.findByText("Enter an address")).toBeOnTheScreen();
	});

	it.each([
		["timeout", "Server not responding"],
		["auth_failed", "Wrong username or password"],
		["certificate_invalid", "The server's certificate isn't trusted"],
	] as const)("shows %s inline", async (code, expectedText) => {
		const { sendRequest } = await openForm();
		sendRequest.mockRejectedValue(new AppError(code, "The request failed"));

		await submitForm({ "WebDAV address": "nas/dav" }, "Connect");

		expect(await screen.findByText(expectedText)).toBeOnTheScreen();
	});

	it("ignores a second submit while it connects", async () => {
		const { sendRequest } = await openForm();
		sendRequest.mockReturnValue(new Promise(() => undefined));
		await submitForm({ "WebDAV address": "https://nas/dav" }, "Connect");
		await screen.findByText("Connecting…");

		await fireEvent.press(screen.getByText("Connecting…"));

		expect(sendRequest).toHaveBeenCalledTimes(1);
	});

	it("reveals the password", async () => {
		await openForm();

		await fireEvent.press(await screen.findByLabelText("Show password"));

		expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
	});

	it("asks for the password again when an edit changes the host", async () => {
		const { context } = await createContextWithResponse(207, LISTING);
		const source = await connectWebDav(context, {
			address: "nas/dav",
			username: "ana",
			password: "secret",
			name: "",
		});
		await renderApp(context, `/source-form/webdav?sourceId=${source.id}`);

		await submitForm({ "WebDAV address": "other-nas/dav" }, "Save");

		expect(await screen.findByText("Enter the password again")).toBeOnTheScreen();
	});
});

describe("Link form", () => {
	it("pastes the clipboard as the address", async () => {
		const context = await createTestContext();
		jest.spyOn(context, "readClipboardText").mockResolvedValue(" https://tv.test/live\n");
		await renderApp(context, "/source-form/link");

		await fireEvent.press(await screen.findByLabelText("Paste"));

		expect(await screen.findByDisplayValue("https://tv.test/live")).toBeOnTheScreen();
	});

	it("says that a web page is not a video", async () => {
		const { context } = await createContextWithResponse(200, "<!DOCTYPE html>");
		await renderApp(context, "/source-form/link");

		await submitForm({ "Video address": "tv.test" }, "Add link");

		expect(await screen.findByText("This link opens a web page, not a video")).toBeOnTheScreen();
	});
});

describe("A link's actions", () => {
	async function chooseAction(label: string) {
		const { context } = await createContextWithResponse(200, "#EXTM3U");
		const source = await addLink(context, {
			address: "tv.test/live",
			title: "Live",
			sourceName: "Links",
		});
		await renderApp(context, `/(sources)/library/${source.id}`);
		await fireEvent(await screen.findByTestId("media-tile"), "longPress");
		await fireEvent.press(await screen.findByText(label));
		return context;
	}

	it("rename it", async () => {
		await chooseAction("Rename link");

		await submitForm({ Name: "Harbour camera" }, "Save");

		expect(await screen.findByRole("button", { name: /^Harbour camera/ })).toBeOnTheScreen();
	});

	it("delete it after a confirmation", async () => {
		const context = await chooseAction("Delete link");

		await submitForm({}, "Delete");

		expect(await listSourceSummaries(context.database)).toMatchObject([{ videoCount: 0 }]);
	});
});
