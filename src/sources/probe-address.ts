import type { HttpAddress } from "~/formats/addresses/http-address";
import { isConnectionFailure } from "~/models/app-error";

/** The HTTP probe starts after this long, so that a host that is off costs one timeout, not two. */
const FALLBACK_DELAY_MS = 1000;

/**
 * Runs `probe` on `url`, and on `fallbackUrl` if no connection could be made. Any answer over HTTPS,
 * a certificate error included, is final. `probe` must send no credentials.
 */
export async function probeAddress<Result>(
	{ url, fallbackUrl }: Pick<HttpAddress, "url" | "fallbackUrl">,
	probe: (url: string) => Promise<Result>,
): Promise<Result> {
	if (fallbackUrl === null) {
		return probe(url);
	}
	let fallbackResult: Promise<Result> | undefined;
	const timer = setTimeout(() => {
		fallbackResult = probe(fallbackUrl);
		// Its failure matters only if the result is returned below.
		fallbackResult.catch(() => undefined);
	}, FALLBACK_DELAY_MS);

	try {
		return await probe(url);
	} catch (error) {
		if (!isConnectionFailure(error)) {
			throw error;
		}
		return fallbackResult ?? probe(fallbackUrl);
	} finally {
		clearTimeout(timer);
	}
}
