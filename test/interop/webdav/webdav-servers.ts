import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { LOOPBACK_HOST } from "~/services/tcp-transport";
import type { WebDavShare } from "~/sources/webdav/propfind";
import { findProgram } from "~test/find-program";
import { findFreePort, waitForPort } from "../loopback-ports";

const LOGIN = { username: "zoë", password: `pässwörd-密码-${crypto.randomUUID()}` };

export interface RunningWebDavServer {
	share: WebDavShare;
	stop(): Promise<void>;
}

/** Writes a server's files into `stateDirectory` and returns its arguments. */
type ConfigureServer = (listenAddress: string, stateDirectory: string) => string[];

export function startRclone(
	sharedDirectory: string,
	{ hasSelfSignedCertificate = false } = {},
): Promise<RunningWebDavServer> {
	return startServer("rclone", (listenAddress, stateDirectory) => [
		"serve",
		"webdav",
		sharedDirectory,
		"--read-only",
		"--baseurl=/dav",
		`--addr=${listenAddress}`,
		`--config=${stateDirectory}/rclone.conf`,
		`--user=${LOGIN.username}`,
		`--pass=${LOGIN.password}`,
		...(hasSelfSignedCertificate ? createCertificateArguments(stateDirectory) : []),
	]);
}

export function startNginx(sharedDirectory: string): Promise<RunningWebDavServer> {
	return startServer("nginx", (listenAddress, stateDirectory) => {
		writeFileSync(join(stateDirectory, "htpasswd"), `${LOGIN.username}:{PLAIN}${LOGIN.password}\n`);
		writeFileSync(
			join(stateDirectory, "nginx.conf"),
			formatNginxConfig(listenAddress, sharedDirectory),
		);
		return ["-p", stateDirectory, "-c", "nginx.conf", "-e", "error.log"];
	});
}

async function startServer(
	programName: string,
	configureServer: ConfigureServer,
): Promise<RunningWebDavServer> {
	const stateDirectory = mkdtempSync(join(tmpdir(), `${programName}-`));
	const port = await findFreePort();
	const listenAddress = `${LOOPBACK_HOST}:${port}`;
	const server = spawn(findProgram(programName), configureServer(listenAddress, stateDirectory), {
		stdio: "ignore",
	});
	await waitForPort(port);
	return {
		share: { baseUrl: `http://${listenAddress}/dav`, ...LOGIN },
		async stop() {
			server.kill();
			await once(server, "exit");
			rmSync(stateDirectory, { recursive: true });
		},
	};
}

function createCertificateArguments(stateDirectory: string): string[] {
	const request = `req -x509 -newkey rsa:2048 -nodes -subj /CN=${LOOPBACK_HOST} -keyout key.pem -out cert.pem`;
	execFileSync(findProgram("openssl"), request.split(" "), { cwd: stateDirectory, stdio: "pipe" });
	return [`--cert=${stateDirectory}/cert.pem`, `--key=${stateDirectory}/key.pem`];
}

/** This server also rejects HEAD. Relative paths are below the state directory. */
function formatNginxConfig(listenAddress: string, sharedDirectory: string): string {
	return `
load_module /usr/lib/nginx/modules/ngx_http_dav_ext_module.so;
daemon off;
master_process off;
pid nginx.pid;
events {}
http {
	access_log off;
	${["client_body", "fastcgi", "proxy", "scgi", "uwsgi"].map((name) => `${name}_temp_path ${name};`).join("\n")}
	server {
		listen ${listenAddress};
		if ($request_method = HEAD) { return 405; }
		location /dav/ {
			alias ${sharedDirectory}/;
			dav_ext_methods PROPFIND OPTIONS;
			auth_basic "Videos";
			auth_basic_user_file htpasswd;
		}
	}
}
`;
}
