/** URL paths of the generated files. On disk they are below `dev/public`. */
import type { LongVideoName } from "./catalog";
import type { SceneName } from "./generator/scenes";

export const SAMPLE_DIRECTORY = "/sample-library";

/** A 2:3 poster with the title of the movie or series that uses `scene`. */
export function getPosterPath(scene: SceneName): string {
	return `${SAMPLE_DIRECTORY}/poster-${scene}.jpg`;
}

/** A 16:9 image without text, for backdrops and episode stills. */
export function getStillPath(scene: SceneName): string {
	return `${SAMPLE_DIRECTORY}/still-${scene}.jpg`;
}

export function getClipPath(scene: SceneName): string {
	return `${SAMPLE_DIRECTORY}/clip-${scene}.mp4`;
}

export function getLongVideoPath(name: LongVideoName): string {
	return `${SAMPLE_DIRECTORY}/${name}.mp4`;
}

/** The English dialogue of "Low Tide" as PGS. */
export const IMAGE_SUBTITLE_PATH = `${SAMPLE_DIRECTORY}/low-tide.sup`;
