import { openDatabaseAsync } from "expo-sqlite";
import { openExpoSqlExecutor } from "~/adapters/expo-sql-executor";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

async function openExecutor() {
	const preparedTexts = [];
	const finalizedTexts = [];
	openDatabaseAsync.mockResolvedValue({
		async prepareAsync(text) {
			preparedTexts.push(text);
			return {
				async executeForRawResultAsync(parameters) {
					if (text === "failing") {
						throw new Error("constraint failed");
					}
					return { getAllAsync: async () => [parameters] };
				},
				finalizeAsync: async () => finalizedTexts.push(text),
			};
		},
	});
	return { executor: await openExpoSqlExecutor("test.db"), preparedTexts, finalizedTexts };
}

describe("openExpoSqlExecutor", () => {
	it("prepares a repeated statement once", async () => {
		const { executor, preparedTexts } = await openExecutor();
		await executor.queryRows("select ?", [1]);

		await executor.queryRows("select ?", [2]);

		expect(preparedTexts).toEqual(["select ?"]);
	});

	it("finalizes the least recently used of more than 100 statements", async () => {
		const { executor, finalizedTexts } = await openExecutor();

		for (let index = 0; index <= 100; index++) {
			await executor.queryRows(`select ${index}`, []);
		}

		expect(finalizedTexts).toEqual(["select 0"]);
	});

	it("finalizes a statement that failed", async () => {
		const { executor, finalizedTexts } = await openExecutor();

		await Promise.allSettled([executor.queryRows("failing", [])]);

		expect(finalizedTexts).toEqual(["failing"]);
	});
});
