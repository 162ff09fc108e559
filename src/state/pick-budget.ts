import { budgetMinutesSchema } from "~/domain/recommendations/time-budget";
import { createPreferenceAtom } from "./preferences";

/** The time that Pick for me was last given. */
export const pickBudgetMinutesAtom = createPreferenceAtom(
	"pickBudgetMinutes",
	budgetMinutesSchema.catch(45),
);
