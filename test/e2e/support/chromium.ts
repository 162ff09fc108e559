import { findProgram } from "../../find-program";

export const chromiumLaunchOptions = {
	executablePath:
		process.env.CHROMIUM_PATH ?? findProgram("chromium", "chromium-browser", "google-chrome"),
	args: ["--autoplay-policy=no-user-gesture-required", "--disable-gpu", "--disable-quic"],
};
