import { act, fireEvent, screen } from "@testing-library/react-native";
import { createTestContext } from "../factories/context";
import { createPickedFile } from "../factories/imports";
import { renderApp } from "./render-app";

async function importThroughPicker(context, fileNames) {
	context.filePicker.selectedFiles.push(
		...fileNames.map((name) => createPickedFile(context, name)),
	);
	await renderApp(context, "/add-source");
	await fireEvent.press(await screen.findByText("Import files"));
}

describe("Import files", () => {
	it("opens the Library with the imported videos", async () => {
		await importThroughPicker(await createTestContext(), ["Beach.mp4", "Party.mov"]);

		expect(await screen.findAllByTestId("media-tile")).toHaveLength(2);
	});

	it.each([
		["Beach.mp4", 1],
		["Harbour S01E01.mp4", 0],
	])("offers to delete a video but not its series (%s)", async (fileName, expectedCount) => {
		await importThroughPicker(await createTestContext(), [fileName]);

		await fireEvent(await screen.findByTestId("media-tile"), "longPress");

		await screen.findByText("Add to channel");
		expect(screen.queryAllByRole("button", { name: /^Delete/ })).toHaveLength(expectedCount);
	});

	it("names a file that is not a video", async () => {
		await importThroughPicker(await createTestContext(), ["Notes.pdf"]);

		expect(await screen.findByLabelText("1 file wasn't imported")).toHaveTextContent(
			/Notes\.pdfThis isn't a video file/,
		);
	});

	it("reports no outcome when the picker is cancelled", async () => {
		await importThroughPicker(await createTestContext(), []);
		await act(() => jest.advanceTimersByTimeAsync(1000));

		expect(screen.queryByText("0 videos imported")).not.toBeOnTheScreen();
	});

	it("shows a placeholder for a video that cannot be decoded", async () => {
		const context = await createTestContext();
		jest
			.spyOn(context.thumbnailGenerator, "generateThumbnail")
			.mockRejectedValue(new Error("No decoder"));

		await importThroughPicker(context, ["Tape.avi"]);

		expect(await screen.findByTestId("artwork-placeholder")).toBeOnTheScreen();
	});
});
