import { act, renderHook } from "@testing-library/react-native";
import { useMapViewport } from "~/pages/player/content-map/use-map-viewport";

describe("zooming a Content Map that shows 0 s to 2000 s", () => {
	it.each([
		{ anchor: "a visible playback position", positionSec: 500, expectedTimeSec: 500 },
		{
			anchor: "the centre if the position is not visible",
			positionSec: 3000,
			expectedTimeSec: 1000,
		},
		{ anchor: "the point of a pinch", positionSec: 500, viewFraction: 0.75, expectedTimeSec: 1500 },
	])("anchors at $anchor", async ({ positionSec, viewFraction, expectedTimeSec }) => {
		const { result } = await renderHook(() => useMapViewport(6000, 1, positionSec));
		await act(() => result.current.setVisibleRange({ startSec: 0, endSec: 2000 }));

		await act(() => result.current.zoomByStep("in", viewFraction));

		expect(result.current.anchor.timeSec).toBe(expectedTimeSec);
	});
});
