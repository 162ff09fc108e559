import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/primitives/button";
import { AddIcon } from "~/primitives/icons";

/** Opens Add Source in the Sources tab. */
export function AddSourceButton({ size = "large" }: { size?: "small" | "large" }): ReactNode {
	const { t } = useTranslation();
	return (
		<Button
			icon={AddIcon}
			size={size}
			label={t(size === "small" ? "sources.add" : "sources.addSource")}
			onPress={() => router.navigate("/add-source", { withAnchor: true })}
		/>
	);
}
