import { describe, expect, it, vi } from "vitest";
import { AppError } from "~/models/app-error";
import { createTestContext } from "~test/factories/context";
import { connectWithPermission } from "./local-network-access";

async function createContext({ isGranted = true, isPromptOpen = false }) {
	const context = await createTestContext();
	context.localNetworkPermission.requestPermission = async () => isGranted;
	context.localNetworkPermission.waitForOpenPrompt = async () => isPromptOpen;
	return context;
}

function createConnectThatFailsOnce() {
	return vi
		.fn(async () => "connected")
		.mockRejectedValueOnce(new AppError("unreachable", "No route"));
}

describe("connectWithPermission", () => {
	it("retries once the system prompt has closed", async () => {
		const context = await createContext({ isPromptOpen: true });

		expect(await connectWithPermission(context, createConnectThatFailsOnce())).toBe("connected");
	});

	it.each([
		[true, "unreachable"],
		[false, "local_network_denied"],
	])("reports a failure with isGranted=%s as %s", async (isGranted, code) => {
		const context = await createContext({ isGranted });

		await expect(
			connectWithPermission(context, createConnectThatFailsOnce()),
		).rejects.toMatchObject({ code });
	});

	it("reaches an internet host without the permission", async () => {
		const context = await createContext({ isGranted: false });

		expect(await connectWithPermission(context, async () => "connected")).toBe("connected");
	});
});
