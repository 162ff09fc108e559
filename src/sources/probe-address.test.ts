import { beforeEach, describe, expect, it, vi } from "vitest";
import { AppError, type ErrorCode } from "~/models/app-error";
import { probeAddress } from "./probe-address";

const address = { url: "https://nas", fallbackUrl: "http://nas" };

/** Returns a probe that fails over HTTPS with `code`, after `delayMs`, and succeeds over HTTP. */
function createProbe(code: ErrorCode, delayMs = 0) {
	return vi.fn(async (url: string) => {
		if (url === address.fallbackUrl) {
			return url;
		}
		await Promise.resolve().then(() => vi.advanceTimersByTime(delayMs));
		throw new AppError(code, "The HTTPS probe failed");
	});
}

describe("probeAddress", () => {
	beforeEach(() => void vi.useFakeTimers());

	it("probes only HTTPS when that answers", async () => {
		const probe = vi.fn(async (url: string) => url);

		await probeAddress(address, probe);
		vi.runAllTimers();

		expect(probe.mock.calls).toEqual([["https://nas"]]);
	});

	it.each(["unreachable", "timeout"] as const)("falls back to HTTP after %s", async (code) => {
		expect(await probeAddress(address, createProbe(code))).toBe("http://nas");
	});

	it("starts the HTTP probe while HTTPS is still unanswered", () => {
		const probe = vi.fn(() => Promise.withResolvers().promise);
		void probeAddress(address, probe);

		vi.advanceTimersByTime(1000);

		expect(probe).toHaveBeenLastCalledWith("http://nas");
	});

	it.each([0, 5000])("does not fall back after a certificate error at %i ms", async (delayMs) => {
		await expect(
			probeAddress(address, createProbe("certificate_invalid", delayMs)),
		).rejects.toMatchObject({ code: "certificate_invalid" });
	});
});
