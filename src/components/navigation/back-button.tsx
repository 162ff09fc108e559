import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "~/primitives/icon-button";
import { BackIcon } from "~/primitives/icons";

/** Returns to the previous screen, or to Home if a link opened this one directly. */
function navigateBack(): void {
	if (router.canGoBack()) {
		router.back();
	} else {
		router.replace("/");
	}
}

export function BackButton({ variant }: { variant?: "plain" | "overlay" }): ReactNode {
	const { t } = useTranslation();
	return (
		<IconButton variant={variant} icon={BackIcon} label={t("common.back")} onPress={navigateBack} />
	);
}
