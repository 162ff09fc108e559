import { fireEvent, screen } from "@testing-library/react-native";
import { createTestContext } from "../factories/context";
import { renderApp } from "./render-app";

describe("About", () => {
	it("shows the app's version", async () => {
		const context = await createTestContext();
		await renderApp(context, "/settings");

		await fireEvent.press(await screen.findByText("Version and licences"));

		expect(await screen.findByText(`Version ${context.deviceInfo.appVersion}`)).toBeOnTheScreen();
	});

	it("shows the licence of libVLC", async () => {
		await renderApp(await createTestContext(), "/about");

		await fireEvent.press(await screen.findByText("libVLC"));

		expect(await screen.findByText(/uses libVLC.*LGPL-2\.1/)).toBeOnTheScreen();
	});
});
