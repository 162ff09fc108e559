import { t } from "i18next";
import { formatDuration } from "~/translations/format-text";
import type { OptionSheetProps } from "../sheet/option-sheet";

/** Formats the time between frames as `Every 30 s`. */
export function formatInterval(intervalSec: number): string {
	return t("player.contentMap.every", { duration: formatDuration(intervalSec) });
}

export function getIntervalOptions(intervalsSec: number[]): OptionSheetProps<number>["options"] {
	return intervalsSec.map((value) => ({ value, label: formatInterval(value) }));
}
