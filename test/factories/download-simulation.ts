import { listSources } from "~/database/source-repository";
import {
	deleteDownloads,
	enqueueDownloads,
	pauseDownloads,
	resumeDownloads,
	resumeInterruptedDownloads,
} from "~/domain/downloads/download-queue";
import { removeSource } from "~/domain/sources/remove-source";
import type { MediaItem } from "~/models/media-item";
import type { TransferFault } from "../fakes/fake-file-server";
import { launchProcess } from "../fakes/fake-process";
import { createFakeServices } from "../fakes/fake-services";
import {
	addLinkedVideo,
	addSharedVideo,
	createVideoBytes,
	mountFileServer,
	VIDEO_SIZE_BYTES,
} from "./downloads";

const SHARED_PATH = "Shared.mkv";
/** Two ranges of `copyRanges`, so that a partial file can exist. */
const SHARED_SIZE_BYTES = 1_100_000;
/** Each revision of a file is this content from another offset. */
const CONTENT = createVideoBytes("simulation", SHARED_SIZE_BYTES + 1000);

export interface SimulatedVideo {
	item: MediaItem;
	/** Every content that the source has had. */
	revisions: Uint8Array[];
	/** The model: what the user last asked for. */
	intent: "absent" | "download" | "pause" | "source_removed";
	writeRevision(): void;
}

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;

/** Launches the app with two links and one file on a network share. */
export async function createSimulation() {
	const services = createFakeServices();
	let appProcess = await launchProcess(services);
	const server = mountFileServer(appProcess.context);
	let revisionCount = 0;

	function createVideo(
		item: MediaItem,
		sizeBytes: number,
		writeFile: (bytes: Uint8Array) => void,
	): SimulatedVideo {
		const revisions: Uint8Array[] = [];
		function writeRevision(): void {
			revisionCount += 1;
			const bytes = CONTENT.subarray(revisionCount, revisionCount + sizeBytes);
			revisions.push(bytes);
			writeFile(bytes);
		}
		writeRevision();
		return { item, revisions, intent: "absent", writeRevision };
	}

	const sharedItem = await addSharedVideo(appProcess.context, SHARED_PATH, "content");
	const videos = [
		createVideo(sharedItem, SHARED_SIZE_BYTES, (bytes) =>
			services.smbServer.files.writeFile(SHARED_PATH, bytes, revisionCount),
		),
	];
	for (const title of ["First", "Second"]) {
		const { item, path } = await addLinkedVideo(appProcess.context, server, title);
		videos.push(createVideo(item, VIDEO_SIZE_BYTES, (bytes) => server.writeFile(path, bytes)));
	}

	return {
		videos,
		server,
		get context() {
			return appProcess.context;
		},
		async restartApp(): Promise<void> {
			await appProcess.terminate();
			appProcess = await launchProcess(services);
		},
	};
}

export function setConnected({ context }: Simulation, isConnected: boolean): Promise<void> {
	context.networkMonitor.update({ isConnected });
	return resumeInterruptedDownloads(context);
}

/** Updates the model and the app. Each can run again after a termination has cut it short. */
type Command = (simulation: Simulation, video: SimulatedVideo) => Promise<void> | void;

function createFaultCommand(fault: TransferFault | null): Command {
	return ({ server }) => server.setFault(fault);
}

function changeIntent(
	video: SimulatedVideo,
	from: SimulatedVideo["intent"][],
	to: SimulatedVideo["intent"],
): void {
	video.intent = from.includes(video.intent) ? to : video.intent;
}

export const COMMANDS = {
	async enqueue({ context }, video) {
		changeIntent(video, ["absent"], "download");
		if (video.intent !== "source_removed") {
			await enqueueDownloads(context, { mediaIds: [video.item.id] });
		}
	},
	pause({ context }, video) {
		changeIntent(video, ["download"], "pause");
		return pauseDownloads(context, { mediaId: video.item.id });
	},
	resume({ context }, video) {
		changeIntent(video, ["pause"], "download");
		return resumeDownloads(context, { mediaId: video.item.id });
	},
	delete({ context }, video) {
		changeIntent(video, ["download", "pause"], "absent");
		return deleteDownloads(context, { mediaId: video.item.id });
	},
	async removeSource({ context, videos }, { item: { sourceId } }) {
		for (const video of videos.filter(({ item }) => item.sourceId === sourceId)) {
			video.intent = "source_removed";
		}
		if ((await listSources(context.database)).some(({ id }) => id === sourceId)) {
			await removeSource(context, sourceId);
		}
	},
	disconnect: (simulation) => setConnected(simulation, false),
	reconnect: (simulation) => setConnected(simulation, true),
	changeFile: (_simulation, video) => video.writeRevision(),
	toggleRanges({ server }) {
		server.supportsRanges = !server.supportsRanges;
	},
	stallResponses: createFaultCommand("stall"),
	resetResponses: createFaultCommand("reset"),
	truncateResponses: createFaultCommand("close"),
	clearFault: createFaultCommand(null),
} satisfies Record<string, Command>;
