import { startBackgroundTimer } from "~/adapters/background-timer";
import { createDeviceServices } from "~/adapters/device-services";
import { createAppContext } from "~/domain/app-context";
import { registerApp } from "~/register-app";
import type { SmbShareOpener } from "~/services/smb-share";

/** Loads the SMB client and its native libraries on first use, so that they do not delay launch. */
const openSmbShare: SmbShareOpener = async (location, credentials) => {
	const { createSmbFileTree } = await import("~/sources/smb/smb-file-tree");
	const { nativeTcpTransport } = await import("~/adapters/native-tcp-transport");
	const { quickCryptoPrimitives } = await import("~/adapters/quick-crypto-primitives");
	const platform = {
		tcp: nativeTcpTransport,
		crypto: quickCryptoPrimitives,
		startTimer: startBackgroundTimer,
	};
	return createSmbFileTree(platform, location, credentials);
};

registerApp(() => createAppContext({ ...createDeviceServices(), openSmbShare }));
