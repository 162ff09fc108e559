import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/primitives/button";

/** Leads from an empty list to the Sources tab. */
export function BrowseSourcesButton(): ReactNode {
	const { t } = useTranslation();
	return <Button label={t("sources.browse")} onPress={() => router.navigate("/sources")} />;
}
