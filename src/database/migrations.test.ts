import { describe, expect, it } from "vitest";
import { createNodeSqlExecutor } from "~test/fakes/node-sql-executor";
import { openDatabase } from "./database";
import { listLinks } from "./link-repository";
import { getMediaEntry } from "./media-entry-repository";
import { migrateDatabase } from "./migrate";
import migrationScripts from "./migrations/scripts.json";

/** One row for each table of the first schema, in its column order. */
const FIRST_SCHEMA_ROWS = {
	sources: "'nas', 'webdav', 'NAS', 'https://nas.test', 'ann', null, 'key', null, 'ok', 1",
	media_items: `'film', 'nas', 'a.mkv', '1', null, 'a.mkv', 'movie', 'Salt Road', 'salt road',
		'salt road', null, 1994, 6000, null, null, null, null, null, null, '[]', null, 1, 0, null`,
	bookmarks: "'bookmark', 'film', 'Finale', 3130, 1",
	channels: "'channel', 'Evening', 1, 0",
	channel_entries: "'entry', 'channel', 'film', 0",
	downloads: "'download', 'film', 'done', 10, 10, 'documents/video.mkv', null",
	favourites: "'film', 1",
	fonts: "'font', 'Rubik', 'documents/fonts/font.ttf'",
	imported_files: "'b.mp4', 'nas', 'documents/b.mp4', 10, 1",
	pinned_folders: "'film', 0",
	playback_states: "'film', 1200, 0, 2, 1, 1",
	settings: "1, 'compat', 10, 30, 60, 1, 0, 'medium', 'de', null, 1",
	subtitle_prefs: "'film', null, null, 500, 10, 15",
};

async function migrateFromFirstSchema() {
	const executor = createNodeSqlExecutor();
	await migrateDatabase(executor, migrationScripts.slice(0, 1));
	for (const [tableName, values] of Object.entries(FIRST_SCHEMA_ROWS)) {
		await executor.executeScript(`INSERT INTO ${tableName} VALUES (${values})`);
	}
	return { executor, database: await openDatabase(executor) };
}

describe("the migrations from the first schema", () => {
	it.each(Object.entries(FIRST_SCHEMA_ROWS))("keep the values in %s", async (tableName, values) => {
		const { executor } = await migrateFromFirstSchema();

		const [expectedRow] = await executor.queryRows(`SELECT ${values}`, []);
		const [row] = await executor.queryRows(`SELECT * FROM ${tableName}`, []);
		expect(row.slice(0, expectedRow.length)).toEqual(expectedRow);
	});

	it("leave an entry that the repositories can read", async () => {
		const { database } = await migrateFromFirstSchema();

		expect(await getMediaEntry(database, "film")).toMatchObject({
			item: { title: "Salt Road" },
			playbackState: { positionSec: 1200, isDismissed: false },
			downloadState: "done",
			isFavourite: true,
		});
	});
});

describe("the migration that adds links.is_being_removed", () => {
	it("keeps a stored link listed", async () => {
		const executor = createNodeSqlExecutor();
		await migrateDatabase(executor, migrationScripts.slice(0, 10));
		await executor.executeScript(`
			INSERT INTO sources (id, type, name) VALUES ('links', 'link', 'Links');
			INSERT INTO links VALUES ('link', 'links', 'Race day', 1)`);

		const database = await openDatabase(executor);

		expect(await listLinks(database)).toMatchObject([{ title: "Race day" }]);
	});
});
