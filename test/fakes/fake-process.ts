import { restoreDownloadQueue } from "~/domain/downloads/restore-queue";
import { createTestContext } from "../factories/context";
import { createFakeDownloadTransport } from "./fake-download-transport";
import type { FakeServices } from "./fake-services";

/** Launches the app on `services`. After `terminate`, none of its calls to storage runs or returns. */
export async function launchProcess(services: FakeServices) {
	let isTerminated = false;

	function guardCalls<Service extends object>(service: Service): Service {
		return new Proxy(service, {
			get(target, key) {
				const member = Reflect.get(target, key);
				if (typeof member !== "function") {
					return member;
				}
				return (...args: unknown[]) =>
					isTerminated ? new Promise(() => undefined) : member.apply(target, args);
			},
		});
	}

	const sqlExecutor = await services.openSqlExecutor();
	const fileStorage = guardCalls(services.fileStorage);
	const context = await createTestContext({
		...services,
		fileStorage,
		downloadTransport: createFakeDownloadTransport(services.network.fetchResponse, fileStorage),
		secureStore: guardCalls(services.secureStore),
		openSqlExecutor: async () => guardCalls(sqlExecutor),
	});
	await restoreDownloadQueue(context);

	return {
		context,
		async terminate(): Promise<void> {
			isTerminated = true;
			// The statement fails unless a transaction is open.
			await Promise.allSettled([sqlExecutor.executeScript("ROLLBACK")]);
		},
	};
}
