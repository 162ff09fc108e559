import { z } from "zod";
import type { AppContext } from "~/domain/app-context";
import type { HostState } from "../servers/host-state";
import { seedDownloads } from "./seed-downloads";
import { seedHome } from "./seed-home";
import { seedImports } from "./seed-imports";
import { seedLargeFolder, seedSampleFolder } from "./seed-local-folders";
import { seedMediaServer } from "./seed-media-server";
import { seedSmbShare } from "./seed-smb-share";
import { seedLink, seedWebDavShare } from "./seed-web-sources";

const scenarioSchema = z.enum(["demo", "empty", "large"]).catch("demo");

type Scenario = z.infer<typeof scenarioSchema>;

/** `servers` is empty when no stand-in host is running. */
type SeedStep = (context: AppContext, servers: HostState["servers"]) => Promise<void>;

const SEED_STEPS: Record<Scenario, SeedStep[]> = {
	demo: [
		seedImports,
		seedSampleFolder,
		seedMediaServer,
		seedWebDavShare,
		seedSmbShare,
		seedLink,
		seedHome,
		seedDownloads,
	],
	empty: [],
	large: [seedLargeFolder],
};

/** Reads `?scenario=`. The choice lasts for the tab, because navigation drops the parameter. */
export function selectScenario(): Scenario {
	const parameter = new URLSearchParams(window.location.search).get("scenario");
	const scenario = scenarioSchema.parse(parameter ?? sessionStorage.getItem("scenario"));
	sessionStorage.setItem("scenario", scenario);
	return scenario;
}

/** Creates the scenario's first state, once per browser profile. */
export async function seedScenario(
	context: AppContext,
	scenario: Scenario,
	servers: HostState["servers"],
): Promise<void> {
	const seededKey = `seeded-${scenario}`;
	if (localStorage.getItem(seededKey)) {
		return;
	}
	for (const runSeedStep of SEED_STEPS[scenario]) {
		await runSeedStep(context, servers);
	}
	localStorage.setItem(seededKey, "true");
}
