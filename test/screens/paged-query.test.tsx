import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { settings } from "~/database/schema/settings";
import { updateSettings } from "~/database/settings-repository";
import { createQueryClient } from "~/queries/query-client";
import { usePagedDatabaseQuery } from "~/queries/use-database-query";
import { AppContextProvider } from "~/state/app-context";
import { createTestContext } from "../factories/context";

const DEEP_ROW_INDEX = 90_000;
const MAX_LOADED_ROW_COUNT = 200;

/** Renders an endless list whose rows are their own indexes, scrolled to `DEEP_ROW_INDEX`. */
async function renderScrolledList() {
	const context = await createTestContext();
	const queryClient = createQueryClient(context.database, jest.fn());
	const read = jest.fn(async (_context, { offset, limit }) =>
		Array.from({ length: limit }, (_, index) => offset + index),
	);
	const { result, rerender } = await renderHook(
		(listName) => usePagedDatabaseQuery({ queryKey: [listName], tables: [settings], read }),
		{
			initialProps: "first",
			wrapper: ({ children }) => (
				<AppContextProvider value={context}>
					<QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
				</AppContextProvider>
			),
		},
	);
	await act(() => result.current.setFirstVisibleIndex(DEEP_ROW_INDEX));
	await waitFor(() => expect(result.current.rows?.[DEEP_ROW_INDEX]).toBe(DEEP_ROW_INDEX));
	return { context, read, result, rerender };
}

beforeEach(() => jest.useFakeTimers());

describe("usePagedDatabaseQuery", () => {
	it("holds only the rows near the first visible row", async () => {
		const { result } = await renderScrolledList();

		const loadedRows = result.current.rows.filter((row) => row !== null);

		expect(loadedRows.length).toBeLessThan(MAX_LOADED_ROW_COUNT);
	});

	it("refetches only the loaded range after a write", async () => {
		const { context, read } = await renderScrolledList();
		const loadedRange = read.mock.lastCall[1];
		read.mockClear();

		await updateSettings(context.database, { introSec: 5 });
		await act(() => jest.runOnlyPendingTimersAsync());

		expect(read.mock.calls.map(([, range]) => range)).toEqual([loadedRange]);
	});

	it("returns to the first row when queryKey changes", async () => {
		const { result, rerender } = await renderScrolledList();

		await rerender("second");

		await waitFor(() => expect(result.current.rows[0]).toBe(0));
	});
});
