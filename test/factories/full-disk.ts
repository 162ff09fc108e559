import { vi } from "vitest";
import type { FakeServices } from "../fakes/fake-services";

/** Makes every write fail until a file is deleted. */
export async function fillDisk({ fileStorage, openSqlExecutor }: FakeServices): Promise<void> {
	const executor = await openSqlExecutor();
	const { queryRows } = executor;
	const writeFile = fileStorage.writeFile.bind(fileStorage);
	const existingPaths = [...fileStorage.files.keys()];
	const isFull = (): boolean => existingPaths.every((path) => fileStorage.files.has(path));

	vi.spyOn(fileStorage, "getFreeSpaceBytes").mockResolvedValue(0);
	vi.spyOn(fileStorage, "writeFile").mockImplementation(async (path, bytes) => {
		if (isFull()) {
			throw new Error("No space left on device");
		}
		await writeFile(path, bytes);
	});
	vi.spyOn(executor, "queryRows").mockImplementation(async (statement, parameters) => {
		if (isFull() && /^(insert|update|delete)/.test(statement)) {
			throw new Error("database or disk is full");
		}
		return queryRows(statement, parameters);
	});
}
