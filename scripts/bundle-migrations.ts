/** Collects drizzle-kit's SQL files into one JSON array, which Metro can import. */
import { readFileSync, writeFileSync } from "node:fs";
import journal from "~/database/migrations/meta/_journal.json";

const MIGRATIONS_DIRECTORY = "src/database/migrations";

const scripts = journal.entries.map(({ tag }) =>
	readFileSync(`${MIGRATIONS_DIRECTORY}/${tag}.sql`, "utf8"),
);
writeFileSync(`${MIGRATIONS_DIRECTORY}/scripts.json`, `${JSON.stringify(scripts, null, "\t")}\n`);
