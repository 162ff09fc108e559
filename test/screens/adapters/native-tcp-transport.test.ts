import { AppState, DeviceEventEmitter, NativeModules } from "react-native";
import { nativeTcpTransport } from "~/adapters/native-tcp-transport";
import { LOOPBACK_HOST, type TcpListener, type TcpSocket } from "~/services/tcp-transport";
import { type FakeTcpModule, fakeQuickBase64 } from "~test/fakes/fake-tcp-module";
import { waitForPort } from "~test/interop/loopback-ports";

jest.mock(
	"react-native-quick-base64",
	() => require("~test/fakes/fake-tcp-module").fakeQuickBase64,
);
jest.mock("react-native-tcp-socket", () => {
	const { DeviceEventEmitter, NativeModules } = require("react-native");
	const { FakeTcpModule } = require("~test/fakes/fake-tcp-module");
	const tcpModule = new FakeTcpModule(DeviceEventEmitter.emit.bind(DeviceEventEmitter));
	NativeModules.TcpSockets = Object.assign(tcpModule, {
		addListener: jest.fn(),
		removeListeners: jest.fn(),
	});
	return jest.requireActual("react-native-tcp-socket");
});

const CONNECT_TIMEOUT_MS = 15_000;
const nativeModule: FakeTcpModule = NativeModules.TcpSockets;

let listener: TcpListener;
let acceptedSocket: Promise<TcpSocket>;
let clientSocket: TcpSocket | undefined;

async function connectClient(timeoutMs = CONNECT_TIMEOUT_MS): Promise<TcpSocket> {
	clientSocket = await nativeTcpTransport.connect(LOOPBACK_HOST, listener.port, timeoutMs);
	return clientSocket;
}

async function transferBytes(bytes: Uint8Array): Promise<number[]> {
	const [client, server] = await Promise.all([connectClient(), acceptedSocket]);
	const receivedChunk = new Promise<Uint8Array>((resolve) => server.onData(resolve));
	await client.write(bytes);
	return [...(await receivedChunk)];
}

beforeEach(async () => {
	const { promise, resolve } = Promise.withResolvers<TcpSocket>();
	acceptedSocket = promise;
	listener = await nativeTcpTransport.listenOnLoopback(resolve);
});

afterEach(() => {
	clientSocket?.close();
	listener.close();
	DeviceEventEmitter.removeAllListeners();
});

describe("nativeTcpTransport", () => {
	it("transfers only the bytes of a subarray", async () => {
		expect(await transferBytes(Uint8Array.of(1, 0, 255, 128, 2).subarray(1, 4))).toEqual([
			0, 255, 128,
		]);
	});

	it.each(["fromByteArray", "toByteArray"] as const)(
		"converts base64 with the native %s",
		async (functionName) => {
			const codec = jest.spyOn(fakeQuickBase64, functionName);

			await transferBytes(Uint8Array.of(1, 2, 3));

			expect(codec).toHaveBeenCalled();
		},
	);

	it("binds only the loopback interface", async () => {
		const listen = jest.spyOn(nativeModule, "listen");

		(await nativeTcpTransport.listenOnLoopback(jest.fn())).close();

		expect(listen).toHaveBeenLastCalledWith(expect.any(Number), { host: "127.0.0.1", port: 0 });
	});

	it("reports a refused connection as unreachable", async () => {
		listener.close();

		await expect(connectClient()).rejects.toMatchObject({ code: "unreachable" });
	});

	it("reports an unanswered connection as a timeout", async () => {
		jest.spyOn(nativeModule, "connect").mockReturnValueOnce();

		await expect(connectClient(1)).rejects.toMatchObject({ code: "timeout" });
	});

	it("rejects a pending write when the peer closes", async () => {
		const [client, server] = await Promise.all([connectClient(), acceptedSocket]);
		jest.spyOn(nativeModule, "write").mockReturnValueOnce();
		const pendingWrite = client.write(Uint8Array.of(1));

		server.close();

		await expect(pendingWrite).rejects.toThrow("Socket closed during a write");
	});

	it("sends no write to the native module after the peer's end event", async () => {
		const connect = jest.spyOn(nativeModule, "connect");
		const client = await connectClient();

		DeviceEventEmitter.emit("end", { id: connect.mock.lastCall?.[0] });

		await expect(client.write(Uint8Array.of(1))).rejects.toThrow("Socket closed before a write");
	});

	it("closes the native server only once", () => {
		const closeServer = jest.spyOn(nativeModule, "close");

		listener.close();
		listener.close();

		expect(closeServer).toHaveBeenCalledTimes(1);
	});

	it("listens on the same port again when the app resumes without its socket", async () => {
		const [, handleAppState] = jest.mocked(AppState.addEventListener).mock.lastCall ?? [];
		nativeModule.reclaimServers();

		handleAppState?.("active");

		await expect(waitForPort(listener.port)).resolves.toBeUndefined();
	});
});
