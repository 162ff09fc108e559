import { act, renderHook } from "@testing-library/react-native";
import { createStore, Provider } from "jotai";
import type { PropsWithChildren } from "react";
import { removeSheetAtom, sheetAtom, useSheet } from "~/state/sheet";

const FIRST_SHEET_ID = 1;

/** Opens a sheet and starts to close it. */
async function renderClosingSheet() {
	const store = createStore();
	const { result } = await renderHook(useSheet, {
		wrapper: ({ children }: PropsWithChildren) => <Provider store={store}>{children}</Provider>,
	});
	await act(() => result.current.openSheet("first"));
	await act(() => result.current.closeSheet());
	return { store, openSheet: result.current.openSheet };
}

describe("useSheet", () => {
	it("keeps the next sheet when the closing one is removed", async () => {
		const { store, openSheet } = await renderClosingSheet();
		await act(() => openSheet("second"));

		store.set(removeSheetAtom, FIRST_SHEET_ID);

		expect(store.get(sheetAtom)).toMatchObject({ content: "second", isClosing: false });
	});

	it("does not reuse the id of a removed sheet", async () => {
		const { store, openSheet } = await renderClosingSheet();
		store.set(removeSheetAtom, FIRST_SHEET_ID);

		await act(() => openSheet("second"));

		expect(store.get(sheetAtom)?.id).toBeGreaterThan(FIRST_SHEET_ID);
	});
});
