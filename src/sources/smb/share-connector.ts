import { AppError, getErrorCode, isConnectionFailure } from "~/models/app-error";
import type { TimerStarter } from "~/services/timer";
import { LazyResource } from "./lazy-resource";
import type { SmbConnection } from "./protocol/connection";

/** The delay after each refused attempt. Their sum covers a restart of the server's SMB service. */
const RECONNECT_DELAYS_MS = [250, 500, 1000, 2000, 4000];

/** Owns a share's connection and replaces it when it is lost. */
export class ShareConnector {
	private readonly connection: LazyResource<SmbConnection>;
	private isClosed = false;

	constructor(
		openConnection: () => Promise<SmbConnection>,
		private readonly startTimer: TimerStarter,
	) {
		this.connection = new LazyResource(openConnection);
	}

	/**
	 * Runs `operation` on `initialConnection`, by default the current one, and once more on a new
	 * connection if that one is lost. A failure to open the initial connection is not retried.
	 */
	async runOperation<Result>(
		operation: (connection: SmbConnection) => Promise<Result>,
		initialConnection?: SmbConnection,
	): Promise<Result> {
		const connection = initialConnection ?? (await this.getConnection());
		try {
			return await operation(connection);
		} catch (error) {
			if (!isConnectionFailure(error)) {
				throw error;
			}
			return operation(await this.restoreConnection());
		}
	}

	isOpen(): boolean {
		return !this.isClosed;
	}

	close(): void {
		this.isClosed = true;
		this.connection.close();
	}

	private async getConnection(): Promise<SmbConnection> {
		if (this.isClosed) {
			throw new AppError("unreachable", "SMB share is closed");
		}
		return this.connection.getValue();
	}

	private async restoreConnection(): Promise<SmbConnection> {
		for (const delayMs of RECONNECT_DELAYS_MS) {
			try {
				return await this.getConnection();
			} catch (error) {
				if (this.isClosed || getErrorCode(error) !== "unreachable") {
					throw error;
				}
				await new Promise<void>((resolve) => this.startTimer(resolve, delayMs));
			}
		}
		return this.getConnection();
	}
}
