const { mkdir, writeFile } = require("node:fs/promises");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const RESOURCE_NAME = "network_security_config";

// Android ignores `usesCleartextTraffic` once this file exists, so the file permits cleartext itself.
const NETWORK_SECURITY_CONFIG = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
	<base-config cleartextTrafficPermitted="true">
		<trust-anchors>
			<certificates src="system" />
			<certificates src="user" />
		</trust-anchors>
	</base-config>
</network-security-config>
`;

/**
 * Lets Android reach home servers that use plain HTTP or a certificate authority that the user installed.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withNetworkSecurityConfig(config) {
	return withAndroidManifest(
		withDangerousMod(config, ["android", writeResource]),
		referenceResource,
	);
};

async function writeResource(config) {
	const directory = join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
	await mkdir(directory, { recursive: true });
	await writeFile(join(directory, `${RESOURCE_NAME}.xml`), NETWORK_SECURITY_CONFIG);
	return config;
}

function referenceResource(config) {
	const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
	application.$["android:networkSecurityConfig"] = `@xml/${RESOURCE_NAME}`;
	return config;
}
