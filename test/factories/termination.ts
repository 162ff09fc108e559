import type { AppContext } from "~/domain/app-context";
import { runLaunchTasks } from "~/domain/launch-tasks";
import { launchProcess } from "../fakes/fake-process";
import { createTestContext, type TestContext } from "./context";

/**
 * Runs `workflow` on a new fixture for each of its calls to storage or the network, and terminates
 * the process before that call. Yields each fixture with the context of the next launch.
 */
export async function* terminateAtEachCall<Fixture extends { context: TestContext }>(
	createFixture: () => Promise<Fixture>,
	workflow: (fixture: Fixture) => Promise<unknown>,
): AsyncIterable<Fixture> {
	let outcome = "terminated";
	for (let allowedCallCount = 0; outcome === "terminated"; allowedCallCount++) {
		const fixture = await createFixture();
		const { context, terminate, terminateAfterCalls } = await launchProcess(fixture.context);
		outcome = await Promise.race([
			terminateAfterCalls(allowedCallCount).then(() => "terminated"),
			workflow({ ...fixture, context }).then(() => "finished"),
		]);
		await terminate();
		yield { ...fixture, context: await relaunchApp(fixture.context) };
	}
}

/** Restarts the app and waits for its launch tasks, probing included. */
export async function relaunchApp(previousContext: TestContext): Promise<TestContext> {
	const context = await createTestContext(previousContext);
	await runLaunchTasks(context);
	await waitForAllSyncs(context);
	return context;
}

export async function waitForAllSyncs({ syncs }: AppContext): Promise<void> {
	await Promise.all([...syncs.runs.values()].map((run) => run.completion));
}
