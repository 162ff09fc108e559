import { z } from "zod";
import type { AppContext } from "~/domain/app-context";
import { seedImports } from "./seed-imports";

const scenarioSchema = z.enum(["demo", "empty"]).catch("demo");

type Scenario = z.infer<typeof scenarioSchema>;

const SEED_STEPS: Record<Scenario, ((context: AppContext) => Promise<void>)[]> = {
	demo: [seedImports],
	empty: [],
};

/** Reads `?scenario=`. The choice lasts for the tab, because navigation drops the parameter. */
export function selectScenario(): Scenario {
	const parameter = new URLSearchParams(window.location.search).get("scenario");
	const scenario = scenarioSchema.parse(parameter ?? sessionStorage.getItem("scenario"));
	sessionStorage.setItem("scenario", scenario);
	return scenario;
}

/** Creates the scenario's first state, once per browser profile. */
export async function seedScenario(context: AppContext, scenario: Scenario): Promise<void> {
	const seededKey = `seeded-${scenario}`;
	if (localStorage.getItem(seededKey)) {
		return;
	}
	for (const runSeedStep of SEED_STEPS[scenario]) {
		await runSeedStep(context);
	}
	localStorage.setItem(seededKey, "true");
}
