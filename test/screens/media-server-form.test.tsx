import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { listSources, updateSource } from "~/database/source-repository";
import { syncAllSources } from "~/domain/sync/automatic-sync";
import type { Product } from "~dev/servers/media-server/catalog";
import { approveQuickConnect } from "~dev/servers/media-server/routes/quick-connect-routes";
import {
	addMediaServer,
	type MountedServer,
	mountMediaServer,
	SERVER_URL,
} from "~test/factories/media-servers";
import { renderApp } from "./render-app";
import { enterText, pressByRole } from "./screen-actions";

const SEVERAL_POLLS_MS = 5000;

/** Opens the form with Jellyfin selected, and fills it with the login of `product`. */
async function openFilledForm(product: Product): Promise<MountedServer> {
	const server = await mountMediaServer(product);
	await renderApp(server.context, "/add-source");
	await fireEvent.press(await screen.findByText("Media server"));
	await enterText("Server address", SERVER_URL);
	await enterText("Username", server.values.username);
	await enterText("Password", server.values.password);
	return server;
}

async function requestQuickConnectCode(): Promise<string> {
	await pressByRole("button", "Use Quick Connect");
	return (await screen.findByText(/^\d{6}$/)).props.children;
}

describe("Media server form", () => {
	it("opens the server's library after signing in", async () => {
		await openFilledForm("jellyfin");

		await pressByRole("button", "Sign in");

		expect(await screen.findByText("The Keeper")).toBeOnTheScreen();
	});

	it.each([
		["Password", "mistyped", "Wrong username or password"],
		["Username", " ", "Enter your username"],
		["Server address", `${SERVER_URL}/other`, "This isn't a Jellyfin or Emby server"],
		["Server address", "http://off.local:8096", "Can't reach the server"],
	])("explains %s=%j inline", async (label, text, expectedMessage) => {
		await openFilledForm("jellyfin");
		await enterText(label, text);

		await pressByRole("button", "Sign in");

		expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
	});

	it("corrects the server type even if the sign-in fails", async () => {
		await openFilledForm("emby");
		await enterText("Password", "mistyped");

		await pressByRole("button", "Sign in");

		expect(await screen.findByRole("radio", { name: "Emby", checked: true })).toBeOnTheScreen();
	});

	it("signs in once the Quick Connect code is approved", async () => {
		const { state } = await openFilledForm("jellyfin");

		approveQuickConnect(state, await requestQuickConnectCode());

		expect(await screen.findByText("The Keeper")).toBeOnTheScreen();
	});

	it("ignores an approval after Quick Connect was cancelled", async () => {
		const { context, state } = await openFilledForm("jellyfin");
		const code = await requestQuickConnectCode();
		await pressByRole("button", "Cancel");
		await waitFor(() => expect(screen.queryByText(code)).toBeNull());

		approveQuickConnect(state, code);
		await act(() => jest.advanceTimersByTimeAsync(SEVERAL_POLLS_MS));

		expect(await listSources(context.database)).toEqual([]);
	});

	it("says that an Emby server has no Quick Connect", async () => {
		await openFilledForm("emby");

		await pressByRole("button", "Use Quick Connect");

		expect(await screen.findByText("This server doesn't offer Quick Connect")).toBeOnTheScreen();
	});

	it("asks below the password field for the password of a new address", async () => {
		const { context, source } = await addMediaServer("jellyfin");
		await updateSource(context.database, source.id, { baseUrl: "http://old.local:8096" });
		await renderApp(context, `/source-form/server_a?sourceId=${source.id}`);
		await enterText("Server address", SERVER_URL);

		await pressByRole("button", "Save");

		const invalidField = (await screen.findByText("Enter the password again")).parent.parent;
		expect(invalidField).toContainElement(screen.getByLabelText("Password"));
	});

	it("signs in again from the prompt of a refusing server", async () => {
		const { context, state, values, source } = await addMediaServer("jellyfin");
		state.deviceIdByToken.clear();
		await syncAllSources(context);
		await renderApp(context, "/sources");
		await pressByRole("button", "Sign in");
		await enterText("Password", values.password);

		await pressByRole("button", "Sign in");

		await screen.findByText("Connected to “Living room”");
		expect(await listSources(context.database)).toMatchObject([{ id: source.id, status: "ok" }]);
	});
});
