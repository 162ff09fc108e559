/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import "@shopify/react-native-skia/jestSetup";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { AssOverlay, PgsOverlay } from "~/components/subtitles/overlays";
import { indexDisplaySets } from "~/formats/subtitles/pgs/index-display-sets";
import { createMemoryReader } from "~/services/memory-reader";
import { AppContextProvider } from "~/state/app-context";
import { createTestContext } from "../factories/context";
import { createAssScript, encodeDisplaySet } from "../factories/subtitles";
import { createFakeSubtitleClock } from "../fakes/fake-subtitle-clock";
import { FRAME_SIZE, getMaskBounds, renderFrame } from "../subtitles/render-frame";

async function renderOverlay(Overlay, overlayProps, services = {}) {
	const context = { ...(await createTestContext()), ...services };
	const videoRect = { x: 0, y: 0, ...FRAME_SIZE };
	const props = {
		videoRect,
		clock: createFakeSubtitleClock(),
		onError: jest.fn(),
		...overlayProps,
	};
	await render(
		<AppContextProvider value={context}>
			<Overlay {...props} />
		</AppContextProvider>,
	);
	return props;
}

function createAssProps(markup) {
	return {
		script: createAssScript([markup]),
		fontFiles: [],
		videoSize: null,
		onMissingFonts: jest.fn(),
	};
}

async function createPgsProps(width) {
	const row = [0, 0x80 | 30, 1, 0, 0];
	const object = { width, height: 3, runs: [...row, ...row, ...row] };
	const reader = createMemoryReader(Uint8Array.from(encodeDisplaySet({ timeMs: 0, object })));
	return { reader, displaySets: await indexDisplaySets(reader) };
}

async function findDrawnBounds(testId) {
	const [pictureView] = (await screen.findByTestId(testId, { includeHiddenElements: true }))
		.children;
	return getMaskBounds(renderFrame((canvas) => canvas.drawPicture(pictureView.props.picture)));
}

describe("AssOverlay", () => {
	it("draws the active event", async () => {
		await renderOverlay(AssOverlay, createAssProps("Harbour"));

		expect((await findDrawnBounds("ass-overlay")).width).toBeGreaterThan(200);
	});

	it("clears the event after a seek past its end", async () => {
		const { clock } = await renderOverlay(AssOverlay, createAssProps("Harbour"));

		await act(() => clock.seek(5000));

		expect((await findDrawnBounds("ass-overlay")).width).toBe(0);
	});

	it("reports a missing family once", async () => {
		const { clock, onMissingFonts } = await renderOverlay(
			AssOverlay,
			createAssProps("{\\fnGothic}Harbour"),
		);

		await act(() => clock.seek(5000));

		expect(onMissingFonts.mock.calls).toEqual([[expect.arrayContaining(["Gothic"])]]);
	});

	it("reports a failure to load Skia", async () => {
		const error = new Error("Skia is unavailable");

		const { onError } = await renderOverlay(AssOverlay, createAssProps("Harbour"), {
			initializeSkia: () => Promise.reject(error),
		});

		await waitFor(() => expect(onError).toHaveBeenCalledWith(error));
	});
});

describe("PgsOverlay", () => {
	it("draws the active display set", async () => {
		await renderOverlay(PgsOverlay, await createPgsProps(30));

		expect(await findDrawnBounds("pgs-overlay")).toMatchObject({ x: 67, y: 600 });
	});

	it("reports a bitmap past the size limit", async () => {
		const { onError } = await renderOverlay(PgsOverlay, await createPgsProps(5000));

		await waitFor(() =>
			expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: "too_large" })),
		);
	});
});
