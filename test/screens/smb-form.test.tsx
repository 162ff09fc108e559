import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { connectSmb } from "~/domain/connections/connect-smb";
import { createTestContext, type TestContext } from "~test/factories/context";
import { createSmbRequest } from "~test/factories/smb";
import { renderApp } from "./render-app";
import { submitForm } from "./screen-actions";

async function openForm(): Promise<TestContext> {
	const context = await createTestContext();
	await renderApp(context, "/add-source");
	await fireEvent.press(await screen.findByText("Network share"));
	await screen.findByLabelText("Server address");
	return context;
}

describe("Network share form", () => {
	it("connects with the typed server, share and account", async () => {
		const { smbServer } = await openForm();

		await submitForm(
			{
				"Server address": "nas.test:1445",
				"Share name": "Media/Films",
				Username: "sam",
				Password: " pässword",
				Domain: "HOME",
			},
			"Connect",
		);

		await waitFor(() => expect(screen.queryByLabelText("Server address")).toBeNull());
		expect(smbServer.shares[0]).toMatchObject({
			location: { host: "nas.test", port: 1445, shareName: "Media", directory: "Films" },
			credentials: { username: "sam", password: " pässword", domain: "HOME" },
		});
	});

	it("moves the share of a pasted address into its own field", async () => {
		await openForm();
		const addressField = screen.getByLabelText("Server address");

		await fireEvent.changeText(addressField, "\\\\nas.test\\Media\\Films");
		await fireEvent(addressField, "blur");

		expect(await screen.findByDisplayValue("Media/Films")).toBe(
			screen.getByLabelText("Share name"),
		);
		expect(addressField).toHaveDisplayValue("nas.test");
	});

	it("asks a guest for no password", async () => {
		await openForm();

		await fireEvent.press(screen.getByRole("radio", { name: "Guest" }));

		expect(screen.queryByLabelText("Password")).toBeNull();
	});

	it.each([
		["", "Enter an address"],
		["https://nas.test", "This isn't an SMB address"],
		["nas.test", "Enter the share's name"],
		["nas.test/Media", "Enter your username"],
	])("answers the address %j alone with %j", async (address, message) => {
		await openForm();

		await submitForm({ "Server address": address }, "Connect");

		expect(await screen.findByText(message)).toBeOnTheScreen();
	});

	it.each([
		["auth_failed", "Wrong username or password"],
		["share_not_found", "There's no share with this name"],
		["not_found", "This folder wasn't found on the server"],
		["outdated_smb", "This server's SMB version is too old"],
		["not_smb", "This address isn't a network share"],
	] as const)("shows the server error %s as %j", async (code, message) => {
		const { smbServer } = await openForm();
		smbServer.files.errorCodesByPath.set("", code);

		await submitForm({ "Server address": "nas.test/Media", Username: "sam" }, "Connect");

		expect(await screen.findByText(message)).toBeOnTheScreen();
	});

	it("shows a saved source in separate fields", async () => {
		const context = await createTestContext();
		const source = await connectSmb(
			context,
			createSmbRequest({ address: "smb://nas.test/Media/My%20Films", username: "HOME\\sam" }),
		);

		await renderApp(context, `/source-form/smb?sourceId=${source.id}`);

		expect(await screen.findByLabelText("Server address")).toHaveDisplayValue("nas.test");
		expect(screen.getByLabelText("Share name")).toHaveDisplayValue("Media/My Films");
		expect(screen.getByLabelText("Username")).toHaveDisplayValue("sam");
		expect(screen.getByLabelText("Domain")).toHaveDisplayValue("HOME");
	});
});
