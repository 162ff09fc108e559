import { screen } from "@testing-library/react-native";
import { createTestContext } from "../factories/context";
import { importVideo } from "../factories/imports";
import { createFakeEngine } from "../fakes/fake-engine";
import { renderApp } from "./render-app";
import { pressByRole } from "./screen-actions";

afterEach(() => jest.restoreAllMocks());

describe("startup", () => {
	it("shows the empty state on Home at first launch", async () => {
		await renderApp(await createTestContext());

		expect(await screen.findByRole("button", { name: "Add a source" })).toBeOnTheScreen();
	});

	it("opens Home when Retry succeeds after a failed migration", async () => {
		jest.spyOn(console, "error").mockImplementation();
		const createContext = jest
			.fn(createTestContext)
			.mockRejectedValueOnce(new Error("Migration failed"));
		await renderApp(createContext);

		await pressByRole("button", "Retry");

		expect(await screen.findByText("Your videos, in one place")).toBeOnTheScreen();
	});

	it("shows the failure screen after a render error", async () => {
		jest.spyOn(console, "error").mockImplementation();
		const context = await createTestContext();
		const item = await importVideo(context);
		jest.spyOn(context, "createSystemEngine").mockReturnValue({
			...createFakeEngine(),
			VideoSurface() {
				throw new Error("Native view is missing");
			},
		});

		await renderApp(context, `/player/${item.id}`);

		expect(await screen.findByText("This screen ran into a problem")).toBeOnTheScreen();
	});
});
