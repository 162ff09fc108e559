import { type ChildProcess, execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir, userInfo } from "node:os";
import { join } from "node:path";
import type { SmbCredentials, SmbLocation } from "~/services/smb-share";
import { LOOPBACK_HOST } from "~/services/tcp-transport";
import { findProgram } from "~test/find-program";
import { findFreePort, waitForPort } from "../loopback-ports";

export interface SambaServer {
	/** The share that needs `credentials`. The shares "public" and "encrypted" hold the same files. */
	location: SmbLocation;
	credentials: SmbCredentials;
	configPath: string;
	/** Kills every server process and starts the server again on the same port. */
	restart(): Promise<void>;
	stop(): Promise<void>;
}

/**
 * Starts smbd on loopback with all of its state in a temporary directory. Its one account is an
 * alias of the current system user in a private password database.
 */
export async function startSamba(
	sharedDirectory: string,
	globalOptions: string[] = [],
): Promise<SambaServer> {
	const stateDirectory = mkdtempSync(join(tmpdir(), "samba-"));
	const configPath = join(stateDirectory, "smb.conf");
	const port = await findFreePort();
	const credentials = {
		username: "Zoë",
		password: `pässwörd-密码-${crypto.randomUUID()}`,
		domain: "",
	};
	const systemUser = userInfo().username;
	writeFileSync(configPath, formatConfig({ stateDirectory, sharedDirectory, port, globalOptions }));
	writeFileSync(join(stateDirectory, "users.map"), `${systemUser} = ${credentials.username}\n`);
	execFileSync(
		findProgram("pdbedit"),
		["--configfile", configPath, "--create", "--user", systemUser, "--password-from-stdin"],
		{ input: `${credentials.password}\n`.repeat(2), stdio: "pipe" },
	);

	let daemon = await spawnDaemon(configPath, port);
	return {
		location: { host: LOOPBACK_HOST, port, shareName: "media", directory: "" },
		credentials,
		configPath,
		async restart() {
			await killDaemon(daemon);
			daemon = await spawnDaemon(configPath, port);
		},
		async stop() {
			await killDaemon(daemon);
			rmSync(stateDirectory, { recursive: true, maxRetries: 3 });
		},
	};
}

async function spawnDaemon(configPath: string, port: number): Promise<ChildProcess> {
	const daemon = spawn(
		findProgram("smbd"),
		["--foreground", "--no-process-group", "--configfile", configPath],
		{
			detached: true,
			stdio: "ignore",
		},
	);
	await waitForPort(port);
	return daemon;
}

/** smbd forks once per connection, so the signal goes to its process group. */
async function killDaemon(daemon: ChildProcess): Promise<void> {
	process.kill(-Number(daemon.pid), "SIGKILL");
	await once(daemon, "exit");
}

interface ConfigValues {
	stateDirectory: string;
	sharedDirectory: string;
	port: number;
	globalOptions: string[];
}

function formatConfig({
	stateDirectory,
	sharedDirectory,
	port,
	globalOptions,
}: ConfigValues): string {
	return `
[global]
server role = standalone server
interfaces = ${LOOPBACK_HOST}
bind interfaces only = yes
smb ports = ${port}
disable netbios = yes
load printers = no
private dir = ${stateDirectory}
lock directory = ${stateDirectory}
state directory = ${stateDirectory}
cache directory = ${stateDirectory}
pid directory = ${stateDirectory}
ncalrpc dir = ${stateDirectory}/ncalrpc
log file = ${stateDirectory}/smbd.log
passdb backend = tdbsam:${stateDirectory}/passdb.tdb
username map = ${stateDirectory}/users.map
guest account = ${userInfo().username}
${globalOptions.join("\n")}

[media]
path = ${sharedDirectory}

[public]
path = ${sharedDirectory}
guest ok = yes

[encrypted]
path = ${sharedDirectory}
server smb encrypt = required
`;
}
