import { t } from "i18next";
import type { EngineKind } from "~/domain/playback/session-state";
import type { OptionSheetProps } from "../sheet/option-sheet";

const ENGINE_KINDS: EngineKind[] = ["system", "compat"];

export function getEngineOptions(): OptionSheetProps<EngineKind>["options"] {
	return ENGINE_KINDS.map((kind) => ({
		value: kind,
		label: t(`player.engine.${kind}.name`),
		caption: t(`player.engine.${kind}.caption`),
	}));
}
