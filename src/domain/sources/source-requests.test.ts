import { describe, expect, it, vi } from "vitest";
import { getSource } from "~/database/source-repository";
import { AppError, type ErrorCode, getErrorCode } from "~/models/app-error";
import { createSourceContext } from "~test/factories/sources";
import { requestFromSource } from "./source-requests";

/** Runs a request that fails with `errorCode`, and returns the reported code and the source's status. */
async function runFailingRequest(errorCode: ErrorCode, options: { failsConnectionTest: boolean }) {
	const { context, source, client } = await createSourceContext([]);
	const error = new AppError(errorCode, "The request failed");
	if (options.failsConnectionTest) {
		vi.spyOn(client, "testConnection").mockRejectedValue(error);
	}
	const code = await requestFromSource(context, source.id, () => Promise.reject(error)).catch(
		getErrorCode,
	);
	return { code, status: (await getSource(context.database, source.id)).status };
}

describe("requestFromSource", () => {
	it.each([
		["timeout", "ok"],
		["unreachable", "unreachable"],
		["auth_failed", "auth_failed"],
		["forbidden", "auth_failed"],
		["access_lost", "auth_failed"],
	] as const)("maps a confirmed %s to the status %s", async (errorCode, status) => {
		expect(await runFailingRequest(errorCode, { failsConnectionTest: true })).toMatchObject({
			status,
		});
	});

	it.each(["unreachable", "auth_failed", "forbidden"] as const)(
		"keeps the status when the connection test passes after %s",
		async (errorCode) => {
			expect(await runFailingRequest(errorCode, { failsConnectionTest: false })).toMatchObject({
				status: "ok",
			});
		},
	);

	it("reports an unconfirmed auth_failed as forbidden", async () => {
		expect(await runFailingRequest("auth_failed", { failsConnectionTest: false })).toMatchObject({
			code: "forbidden",
		});
	});
});
