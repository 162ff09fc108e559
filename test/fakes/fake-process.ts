import { restoreDownloadQueue } from "~/domain/downloads/restore-queue";
import { createTestContext } from "../factories/context";
import { createFakeDownloadTransport } from "./fake-download-transport";
import type { FakeServices } from "./fake-services";

/** Launches the app on `services`. After `terminate`, none of its calls to a service runs or returns. */
export async function launchProcess(services: FakeServices) {
	let remainingCallCount = Number.POSITIVE_INFINITY;
	const blockedCall = Promise.withResolvers<void>();

	function guardCalls<Service extends object>(service: Service): Service {
		return new Proxy(service, {
			get(target, key) {
				const member = Reflect.get(target, key);
				if (typeof member !== "function") {
					return member;
				}
				return (...args: unknown[]) => {
					if (remainingCallCount === 0) {
						blockedCall.resolve();
						return new Promise(() => undefined);
					}
					remainingCallCount -= 1;
					return member.apply(target, args);
				};
			},
		});
	}

	const sqlExecutor = await services.openSqlExecutor();
	const fileStorage = guardCalls(services.fileStorage);
	const context = await createTestContext({
		...services,
		fileStorage,
		downloadTransport: createFakeDownloadTransport(services.network.fetchResponse, fileStorage),
		folderAccess: guardCalls(services.folderAccess),
		httpClient: guardCalls(services.httpClient),
		secureStore: guardCalls(services.secureStore),
		openSqlExecutor: async () => guardCalls(sqlExecutor),
	});
	await restoreDownloadQueue(context);

	return {
		context,
		/** Resolves at the first call past `callCount`. */
		terminateAfterCalls(callCount: number): Promise<void> {
			remainingCallCount = callCount;
			return blockedCall.promise;
		},
		async terminate(): Promise<void> {
			remainingCallCount = 0;
			// The statement fails unless a transaction is open.
			await Promise.allSettled([sqlExecutor.executeScript("ROLLBACK")]);
		},
	};
}
