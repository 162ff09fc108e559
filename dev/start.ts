/** `npm run dev`: runs the stand-in servers for as long as Expo serves the preview. Arguments go to Expo. */
import { spawn } from "node:child_process";
import { type StandInHost, startStandInHost } from "./servers/stand-in-host";

/** Fixed, so that the sources stored in the browser still work after a restart. */
const CONTROL_PORT = Number(process.env.CONTROL_PORT ?? 8700);

function printAddresses(host: StandInHost): void {
	const rows = Object.values(host.state.getSnapshot().servers).map(({ title, url, login }) => [
		title,
		{ address: url, ...login },
	]);
	console.table(Object.fromEntries([...rows, ["Control page", { address: host.controlUrl }]]));
}

function runExpo(controlUrl: string): void {
	const expoArguments = ["start", "dev", "--web", "--localhost", ...process.argv.slice(2)];
	const expo = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
		stdio: "inherit",
		env: { ...process.env, EXPO_PUBLIC_CONTROL_URL: controlUrl },
	});
	expo.on("exit", (exitCode) => process.exit(exitCode ?? 0));
	for (const eventName of ["SIGINT", "SIGTERM", "SIGHUP", "exit"]) {
		process.on(eventName, () => expo.kill());
	}
}

startStandInHost({ controlPort: CONTROL_PORT }).then((host) => {
	printAddresses(host);
	runExpo(host.controlUrl);
});
