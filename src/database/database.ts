import { Mutex } from "async-mutex";
import { drizzle, type RemoteCallback, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import { AppError } from "~/models/app-error";
import type { SqlExecutor } from "~/services/sql-executor";
import { migrateDatabase } from "./migrate";
import migrationScripts from "./migrations/scripts.json";

const WRITE_STATEMENT = /^\s*(insert into|update|delete from) "(\w+)"/i;

/** What repositories query: the database or one of its transactions. */
export type Queryable = Pick<
	SqliteRemoteDatabase,
	"select" | "insert" | "update" | "delete" | "run" | "values"
>;

export interface TableWrite {
	tableName: string;
	/** A deletion can cascade to other tables. */
	isDeletion: boolean;
}

export interface Database extends Queryable {
	/** Inside `run`, query only `transaction`: the database waits until `run` has finished. */
	runTransaction<Result>(run: (transaction: Queryable) => Promise<Result>): Promise<Result>;
	/** Returns the function that removes `listener`. */
	subscribeToWrites(listener: (write: TableWrite) => void): () => void;
}

/** Migrates the database behind `executor` and wraps it in drizzle. */
export async function openDatabase(executor: SqlExecutor): Promise<Database> {
	await executor.executeScript("PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL");
	await migrateDatabase(executor, migrationScripts);

	const writeListeners = new Set<(write: TableWrite) => void>();
	const executeStatement: RemoteCallback = async (statement, parameters, method) => {
		const rows = await executor.queryRows(statement, parameters).catch(handleSqliteError);
		const write = parseTableWrite(statement);
		if (write) {
			for (const listener of writeListeners) {
				listener(write);
			}
		}
		// For `get`, drizzle expects the row itself, or undefined if there is none.
		return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
	};

	// There is one connection. Without the mutex an unrelated statement would join
	// an open transaction and be lost in its rollback.
	const mutex = new Mutex();
	const unlocked = createDrizzle(executeStatement);
	const locked = createDrizzle((...query) => mutex.runExclusive(() => executeStatement(...query)));

	return Object.assign<Queryable, Omit<Database, keyof Queryable>>(locked, {
		runTransaction: (run) => mutex.runExclusive(() => unlocked.transaction(run)),
		subscribeToWrites(listener) {
			writeListeners.add(listener);
			return () => writeListeners.delete(listener);
		},
	});
}

/** expo-sqlite reports SQLite's errors only as text. */
function handleSqliteError(cause: unknown): [] {
	if (String(cause).includes("database or disk is full")) {
		throw new AppError("not_enough_space", "The statement failed with SQLITE_FULL", { cause });
	}
	// SQLite rolls back by itself after SQLITE_FULL. This error would replace that one.
	if (String(cause).includes("cannot rollback - no transaction is active")) {
		return [];
	}
	throw cause;
}

function createDrizzle(executeStatement: RemoteCallback): SqliteRemoteDatabase {
	// This driver reads `casing` only from its third argument.
	return drizzle(executeStatement, undefined, { casing: "snake_case" });
}

function parseTableWrite(statement: string): TableWrite | null {
	const [, verb, tableName] = WRITE_STATEMENT.exec(statement) ?? [];
	if (!verb || !tableName) {
		return null;
	}
	return { tableName, isDeletion: verb.toLowerCase() === "delete from" };
}
