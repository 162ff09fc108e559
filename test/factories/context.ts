import { type AppContext, createAppContext } from "~/domain/app-context";
import { createFakeServices, type FakeServices } from "../fakes/fake-services";

export type TestContext = FakeServices & AppContext;

/** Passing the `services` of an earlier context simulates a restart of the app. */
export async function createTestContext(services = createFakeServices()): Promise<TestContext> {
	return (await createAppContext(services)) as TestContext;
}
