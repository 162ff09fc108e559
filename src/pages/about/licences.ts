import { t } from "i18next";
// Written by `scripts/collect-licences.ts` after each install.
import packageLicences from "./package-licences.json";

export interface Licence {
	name: string;
	spdxId: string;
	/** Empty if the package ships no licence file. */
	text: string;
}

/** Libraries that CocoaPods and Gradle add, or that an npm package bundles as a binary. */
const NATIVE_LIBRARIES = [
	{ name: "libVLC", spdxId: "LGPL-2.1-or-later", website: "videolan.org/vlc/libvlc.html" },
	{ name: "AndroidX Media3", spdxId: "Apache-2.0", website: "github.com/androidx/media" },
	{ name: "OpenSSL", spdxId: "Apache-2.0", website: "openssl.org" },
	{ name: "Skia", spdxId: "BSD-3-Clause", website: "skia.org" },
];

export function listLicences(): Licence[] {
	const nativeLicences = NATIVE_LIBRARIES.map((library) => ({
		...library,
		text: t("about.nativeNotice", library),
	}));
	return [...nativeLicences, ...packageLicences];
}
