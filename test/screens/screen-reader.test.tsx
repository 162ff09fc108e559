import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { createTestContext } from "../factories/context";
import { renderApp } from "./render-app";
import { pressByRole } from "./screen-actions";

describe("a screen reader", () => {
	it("announces the error of a field", async () => {
		await renderApp(await createTestContext(), "/source-form/webdav");

		await pressByRole("button", "Connect");

		await screen.findByText("Enter an address");
		expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Enter an address");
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
