import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { findDownload, listDownloads } from "~/database/download-repository";
import { downloads } from "~/database/schema/downloads";
import {
	COMMANDS,
	createSimulation,
	type Simulation,
	setConnected,
} from "~test/factories/download-simulation";
import { waitUntilQueueIdle } from "~test/factories/downloads";
import { getDownloadDirectory } from "./download-paths";

const SEQUENCE_COUNT = 1000;
/** About the length of a transfer. The fakes advance by microtasks alone, so a seed fixes the interleaving. */
const MAX_TICK_COUNT = 600;

/** A paused download may have finished before the pause arrived. */
const FINAL_STATES_BY_INTENT = {
	absent: [undefined],
	source_removed: [undefined],
	download: ["done"],
	pause: ["paused", "done"],
};

interface Step {
	command: keyof typeof COMMANDS;
	videoIndex: number;
	tickCount: number;
	/** Terminates the app `tickCount` microtasks into the command, and repeats it after a launch. */
	isTerminated: boolean;
}

const stepArbitrary = fc.record<Step>({
	command: fc.constantFrom(...(Object.keys(COMMANDS) as Step["command"][])),
	videoIndex: fc.nat(2),
	tickCount: fc.nat(MAX_TICK_COUNT),
	isTerminated: fc.nat(3).map((value) => value === 3),
});

async function runMicrotasks(tickCount: number): Promise<void> {
	for (let tick = 0; tick < tickCount; tick++) {
		await Promise.resolve();
	}
}

async function runStep(simulation: Simulation, step: Step): Promise<void> {
	const video = simulation.videos[step.videoIndex] ?? expect.unreachable();
	if (step.isTerminated) {
		void COMMANDS[step.command](simulation, video);
		await runMicrotasks(step.tickCount);
		await simulation.restartApp();
	}
	await COMMANDS[step.command](simulation, video);
	await runMicrotasks(step.tickCount);
}

async function expectIntactFiles({ context, videos }: Simulation): Promise<void> {
	for (const { mediaId, localPath } of await listDownloads(context.database, {
		states: ["done"],
	})) {
		const { bytes } =
			(localPath && context.fileStorage.files.get(localPath)) ?? expect.unreachable();
		const { revisions } = videos.find(({ item }) => item.id === mediaId) ?? expect.unreachable();
		expect(revisions.some((revision) => Buffer.compare(revision, bytes) === 0)).toBe(true);
	}
}

async function expectRowsToMatchModel({ context, videos }: Simulation): Promise<void> {
	for (const { item, intent } of videos) {
		const download = await findDownload(context.database, { mediaId: item.id });
		expect(FINAL_STATES_BY_INTENT[intent]).toContain(download?.state);
	}
}

async function expectNoOrphans({ context }: Simulation): Promise<void> {
	const rows = await listDownloads(context.database);
	const directories = rows.map(({ sourceId, mediaId }) => getDownloadDirectory(sourceId, mediaId));
	const orphanedPaths = [...context.fileStorage.files.keys()].filter(
		(path) => !directories.some((directory) => path.startsWith(directory)),
	);
	expect(orphanedPaths).toEqual([]);
	expect(await context.database.select().from(downloads)).toHaveLength(rows.length);
}

async function runSequence(steps: Step[]): Promise<void> {
	const simulation = await createSimulation();
	simulation.server.setFault("stall");
	for (const video of simulation.videos) {
		await COMMANDS.enqueue(simulation, video);
	}
	for (const step of steps) {
		await runStep(simulation, step);
		await expectIntactFiles(simulation);
	}

	simulation.server.setFault(null);
	await waitUntilQueueIdle(simulation.context);
	await setConnected(simulation, true);
	await waitUntilQueueIdle(simulation.context);

	await expectIntactFiles(simulation);
	await expectRowsToMatchModel(simulation);
	await expectNoOrphans(simulation);
}

describe("the download queue", () => {
	it("ends every sequence of commands with intact files and no orphan", {
		timeout: 300_000,
	}, async () => {
		const stepsArbitrary = fc.array(stepArbitrary, { minLength: 4, maxLength: 14 });

		await fc.assert(fc.asyncProperty(stepsArbitrary, runSequence), {
			seed: 8,
			numRuns: SEQUENCE_COUNT,
		});
	});
});
