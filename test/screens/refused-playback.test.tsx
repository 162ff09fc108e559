import { act, screen, waitFor } from "@testing-library/react-native";
import { syncSource } from "~/domain/sync/sync-source";
import { createSourceContext, createSourceItem } from "../factories/sources";
import { renderApp } from "./render-app";
import { pressByRole } from "./screen-actions";

describe.each(["player", "feed"])("the %s of a source that refuses the app", (routeName) => {
	async function renderRefusedVideo() {
		const { context, source, client, itemsByKey } = await createSourceContext([
			createSourceItem("Lake"),
		]);
		client.mode = "refusing";
		await renderApp(context, `/${routeName}/${itemsByKey.Lake.id}?type=search&searchText=Lake`);
		await screen.findByRole("button", { name: "Sign in" });
		return { context, source, client };
	}

	it("leads to the sign-in form", async () => {
		await renderRefusedVideo();

		await pressByRole("button", "Sign in");

		expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
	});

	it("plays once the source accepts the app again", async () => {
		const { context, source, client } = await renderRefusedVideo();
		client.mode = "normal";

		await act(() => syncSource(context, source.id));

		await waitFor(() => expect(context.engines[0]?.loadRequests).toHaveLength(1));
	});
});
