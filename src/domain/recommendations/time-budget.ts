import { z } from "zod";

export const MIN_BUDGET_MINUTES = 5;
export const MAX_BUDGET_MINUTES = 600;
export const PRESET_BUDGETS_MINUTES = [20, 45, 90];

export const budgetMinutesSchema = z.int().min(MIN_BUDGET_MINUTES).max(MAX_BUDGET_MINUTES);

/** Parses typed minutes. NFKC converts the full-width digits of CJK keyboards. */
export const budgetTextSchema = z
	.string()
	.normalize("NFKC")
	.transform(Number)
	.pipe(budgetMinutesSchema);
