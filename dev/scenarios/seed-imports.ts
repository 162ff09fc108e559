import { t } from "i18next";
import type { AppContext } from "~/domain/app-context";
import { importFiles } from "~/domain/imports/import-files";
import { SAMPLE_CLIPS } from "../sample-library/catalog";
import { getClipPath, getLongVideoPath } from "../sample-library/sample-paths";
import { seedProgress } from "./seed-progress";

export async function seedImports(context: AppContext): Promise<void> {
	const videos = [
		...SAMPLE_CLIPS.map(({ title, scene }) => ({ title, path: getClipPath(scene) })),
		{ title: "Road trip", path: getLongVideoPath("episode") },
	];
	await importFiles(context, {
		files: videos.map(({ title, path }) => ({
			uri: path,
			name: `${title}.mp4`,
			sizeBytes: null,
			isTemporaryCopy: false,
		})),
		sourceName: t("imports.sourceName"),
	});
	await seedProgress(context, "Road trip", 0.4);
}
