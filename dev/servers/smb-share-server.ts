import { listMovieFiles } from "../sample-library/sample-folder";
import type { StandInServer } from "./stand-in-servers";
import { createWebDavServer } from "./webdav-server";

/** The files of the preview's network share; see `stand-ins/browser-smb-share.ts`. */
export function createSmbShareServer(): Required<StandInServer> {
	return {
		...createWebDavServer("/Media", listMovieFiles(["The Span"])),
		title: "Network share",
		addressScheme: "smb",
	};
}
