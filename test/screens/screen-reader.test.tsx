import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { createTestContext } from "../factories/context";
import { importVideo } from "../factories/imports";
import { renderApp } from "./render-app";
import { renderPlayer } from "./render-player";
import { pressByRole } from "./screen-actions";

beforeAll(() => {
	jest.spyOn(AccessibilityInfo, "isScreenReaderEnabled").mockResolvedValue(true);
});

describe("a screen reader", () => {
	it("announces the error of a field", async () => {
		await renderApp(await createTestContext(), "/source-form/webdav");

		await pressByRole("button", "Connect");

		await screen.findByText("Enter an address");
		expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Enter an address");
	});

	it("keeps the Player's controls visible during playback", async () => {
		const context = await createTestContext();
		const engine = await renderPlayer(context, (await importVideo(context)).id);

		await act(() => engine.update({ isPaused: false }));
		await act(() => jest.advanceTimersByTimeAsync(5000));

		expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
	});

	it("closes a sheet with the escape gesture", async () => {
		await renderApp(await createTestContext(), "/settings");
		await pressByRole("button", /^Audio language/);
		const [sheetLayer] = screen.container.queryAll(({ props }) => props.accessibilityViewIsModal);

		await fireEvent(sheetLayer, "accessibilityEscape");

		await waitFor(() =>
			expect(screen.queryByRole("heading", { name: "Audio language" })).toBeNull(),
		);
	});
});
