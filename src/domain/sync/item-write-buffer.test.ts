import { beforeEach, describe, expect, it, vi } from "vitest";
import { createSourceContext, createSourceItem } from "~test/factories/sources";
import { listStoredTitles } from "~test/factories/stored-items";
import { ItemWriteBuffer } from "./item-write-buffer";

function createRow(title: string, sourceId = "nas") {
	const columns = { id: title, sourceId, sortKey: title, searchText: title, needsProbe: false };
	return { ...createSourceItem(title), ...columns };
}

async function createBuffer() {
	const { context } = await createSourceContext([], { id: "nas" });
	const controller = new AbortController();
	const buffer = new ItemWriteBuffer(context.database, controller.signal);
	return { context, controller, buffer };
}

/** Returns a buffer whose write of row "A" waits until `unlockDatabase` is called. */
async function createBusyBuffer() {
	const { context, controller, buffer } = await createBuffer();
	const lock = Promise.withResolvers<void>();
	void context.database.runTransaction(() => lock.promise);
	await buffer.addRows([createRow("A")]);
	return { context, controller, buffer, unlockDatabase: lock.resolve };
}

describe("ItemWriteBuffer", () => {
	beforeEach(() => void vi.useFakeTimers({ toFake: ["setTimeout"] }));

	it("stores the first rows at once", async () => {
		const { context, buffer } = await createBuffer();

		await buffer.addRows([createRow("A")]);
		await vi.advanceTimersByTimeAsync(0);

		expect(await listStoredTitles(context)).toEqual(["A"]);
	});

	it.each([
		[99, ["A"]],
		[100, ["A", "B"]],
	])("holds later rows for a batch window of 100 ms (%i ms)", async (elapsedMs, expectedTitles) => {
		const { context, buffer } = await createBuffer();
		await buffer.addRows([createRow("A")]);
		await buffer.flushRows();

		await buffer.addRows([createRow("B")]);
		await vi.advanceTimersByTimeAsync(elapsedMs);

		expect(await listStoredTitles(context)).toEqual(expectedTitles);
	});

	it("ends the batch window at 2,000 pending rows", async () => {
		const { context, buffer } = await createBuffer();
		await buffer.addRows([createRow("A")]);
		await buffer.flushRows();

		await buffer.addRows(Array.from({ length: 2000 }, (_, index) => createRow(String(index))));
		await vi.advanceTimersByTimeAsync(0);

		expect(await listStoredTitles(context)).toHaveLength(2001);
	});

	it("writes the rows added during a statement in one further statement", async () => {
		const { context, buffer, unlockDatabase } = await createBusyBuffer();
		const onWrite = vi.fn();
		context.database.subscribeToWrites(onWrite);

		await buffer.addRows([createRow("B")]);
		await buffer.addRows([createRow("C")]);
		unlockDatabase();
		await buffer.flushRows();

		expect(onWrite).toHaveBeenCalledTimes(2);
	});

	it("drops pending rows once signal aborts", async () => {
		const { context, controller, buffer, unlockDatabase } = await createBusyBuffer();
		await buffer.addRows([createRow("B")]);

		controller.abort();
		unlockDatabase();
		await Promise.allSettled([buffer.flushRows()]);

		expect(await listStoredTitles(context)).toEqual(["A"]);
	});

	it("rejects flushRows after a failed write", async () => {
		const { buffer, unlockDatabase } = await createBusyBuffer();

		await buffer.addRows([createRow("B", "missing source")]);
		unlockDatabase();

		await expect(buffer.flushRows()).rejects.toThrow();
	});
});
