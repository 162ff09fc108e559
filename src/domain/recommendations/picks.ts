import { listEntriesByIds } from "~/database/media-entry-repository";
import {
	type CandidateQuery,
	listResumableCandidates,
	listUnstartedCandidates,
	type PickCandidate,
} from "~/database/pick-repository";
import type { MediaEntry } from "~/models/media-item";
import type { AppContext } from "../app-context";
import { MIN_RESUME_POSITION_SEC } from "../playback/progress-rules";
import { MAX_BUDGET_MINUTES } from "./time-budget";

const PICKS_PER_PAGE = 3;

export interface PickRequest {
	budgetMinutes: number;
	/** The rank of the first pick, from 0. */
	offset: number;
}

export interface PickPage {
	budgetMinutes: number;
	picks: MediaEntry[];
	/** The `offset` of a re-roll, which is 0 after the last page. Null if there is only one page. */
	nextOffset: number | null;
	/** The smallest valid budget that has a pick. Null unless `picks` is empty and one exists. */
	suggestedBudgetMinutes: number | null;
}

/** Returns up to three picks: resumable videos first, then those that fill most of the budget. */
export async function getPickPage(
	context: AppContext,
	{ budgetMinutes, offset }: PickRequest,
): Promise<PickPage> {
	const candidates = await listCandidates(context, {
		maxRemainingSec: budgetMinutes * 60,
		order: "longest_first",
		// The extra candidate shows whether another page follows.
		limit: offset + PICKS_PER_PAGE + 1,
	});
	// Candidates can disappear after a re-roll, which leaves `offset` past the end.
	const startIndex = offset < candidates.length ? offset : 0;
	const endIndex = startIndex + PICKS_PER_PAGE;
	const pickIds = candidates.slice(startIndex, endIndex).map(({ id }) => id);
	const nextOffset = endIndex < candidates.length ? endIndex : 0;
	return {
		budgetMinutes,
		picks: await listEntriesByIds(context.database, pickIds),
		nextOffset: candidates.length > PICKS_PER_PAGE ? nextOffset : null,
		suggestedBudgetMinutes: candidates.length === 0 ? await findSmallestBudget(context) : null,
	};
}

/** Lists up to `limit` resumable candidates, followed by up to `limit` unstarted ones. */
async function listCandidates(
	{ database }: AppContext,
	options: Omit<CandidateQuery, "minResumePositionSec">,
): Promise<PickCandidate[]> {
	const query = { ...options, minResumePositionSec: MIN_RESUME_POSITION_SEC };
	return [
		...(await listResumableCandidates(database, query)),
		...(await listUnstartedCandidates(database, query)),
	];
}

async function findSmallestBudget(context: AppContext): Promise<number | null> {
	const candidates = await listCandidates(context, {
		maxRemainingSec: MAX_BUDGET_MINUTES * 60,
		order: "shortest_first",
		limit: 1,
	});
	const budgetsMinutes = candidates.map(({ remainingSec }) => Math.ceil(remainingSec / 60));
	return budgetsMinutes.length > 0 ? Math.min(...budgetsMinutes) : null;
}
