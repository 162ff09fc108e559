import { AppError, getErrorCode } from "~/models/app-error";
import type { CryptoPrimitives } from "~/services/crypto-primitives";
import type { SmbCredentials, SmbLocation } from "~/services/smb-share";
import type { TcpSocket, TcpTransport } from "~/services/tcp-transport";
import type { TimerStarter } from "~/services/timer";
import { RESPONSE_TIMEOUT_MS, SmbConnection } from "./protocol/connection";
import { negotiateDialect } from "./protocol/negotiate";
import { setUpSession } from "./protocol/session-setup";
import { probeSmb1Support } from "./protocol/smb1-probe";
import { connectTree } from "./protocol/tree-connect";

export interface SmbPlatform {
	tcp: TcpTransport;
	crypto: CryptoPrimitives;
	startTimer: TimerStarter;
}

/** Returns a new connection that is authenticated and connected to the share (MS-SMB2 3.2.4.2). */
export async function connectShare(
	{ tcp, crypto, startTimer }: SmbPlatform,
	location: SmbLocation,
	credentials: SmbCredentials,
): Promise<SmbConnection> {
	const openSocket = (): Promise<TcpSocket> =>
		tcp.connect(location.host, location.port, RESPONSE_TIMEOUT_MS);
	const connection = new SmbConnection(await openSocket(), startTimer);
	try {
		const negotiation = await negotiateDialect(connection, crypto).catch(async (error) => {
			throw await classifyNegotiationError(error, openSocket, startTimer);
		});
		await setUpSession({ connection, crypto, negotiation }, credentials);
		await connectTree(connection, location);
		return connection;
	} catch (error) {
		connection.close();
		throw error;
	}
}

async function classifyNegotiationError(
	cause: unknown,
	openSocket: () => Promise<TcpSocket>,
	startTimer: TimerStarter,
): Promise<unknown> {
	const code = getErrorCode(cause);
	if (code !== "unreachable" && code !== "invalid_response") {
		return cause;
	}
	if (await probeSmb1Support(await openSocket(), startTimer)) {
		return new AppError("outdated_smb", "Server accepts only SMB1", { cause });
	}
	return code === "invalid_response"
		? new AppError("not_smb", "Response to NEGOTIATE is not SMB", { cause })
		: cause;
}
