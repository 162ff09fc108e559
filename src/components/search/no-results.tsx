import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SearchIcon } from "~/primitives/custom-icons";
import { EmptyState } from "../empty-state";

/** Stays at the top of the screen, where the keyboard does not cover it. */
export function NoResults({ searchText }: { searchText: string }): ReactNode {
	const { t } = useTranslation();
	return (
		<View>
			<EmptyState
				icon={SearchIcon}
				title={t("library.search.noResults.title")}
				message={t("library.search.noResults.message", { searchText })}
			/>
		</View>
	);
}
