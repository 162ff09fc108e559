import { waitFor } from "@testing-library/react-native";
import { mountMediaServer, PRODUCTS, signIn } from "../factories/media-servers";
import { renderPlayer } from "./render-player";
import { pressByRole } from "./screen-actions";

describe.each(PRODUCTS)("an episode with two versions on %s", (product) => {
	it("plays the version chosen in the Player", async () => {
		const server = await mountMediaServer(product);
		const { versions } = server.state.catalog.getItemByName("Departure");
		versions.push({ ...versions[0], id: "extended-id", name: "Extended" });
		const { context, getEntry } = await signIn(server);
		const engine = await renderPlayer(context, (await getEntry("Departure")).item.id);

		await pressByRole("button", "More");
		await pressByRole("button", /^Version/);
		await pressByRole("radio", /^Extended/);

		await waitFor(() => expect(engine.loadRequests.at(-1).stream.url).toContain("extended-id"));
	});
});
