import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { usePinAction } from "~/components/media/actions/pin-action";
import type { BrowseOptions, BrowseScope } from "~/models/browse-scope";
import { CloseIcon, SearchIcon, StarIcon } from "~/primitives/custom-icons";
import { IconButton } from "~/primitives/icon-button";

interface LibraryHeaderActionsProps {
	scope: BrowseScope;
	isSearchOpen: boolean;
	onSearchToggle(): void;
	onChange(changes: Partial<BrowseOptions>): void;
}

export function LibraryHeaderActions({
	scope: { sourceId, folderId, onlyFavourites },
	isSearchOpen,
	onSearchToggle,
	onChange,
}: LibraryHeaderActionsProps): ReactNode {
	const { t } = useTranslation();
	const pinAction = usePinAction({ sourceId, folderId });
	return (
		<View style={styles.actions}>
			<IconButton
				icon={isSearchOpen ? CloseIcon : SearchIcon}
				label={t(isSearchOpen ? "library.search.close" : "library.search.folder")}
				onPress={onSearchToggle}
			/>
			<IconButton
				icon={StarIcon}
				iconVariant={onlyFavourites ? "bold" : "linear"}
				label={t(onlyFavourites ? "library.showAll" : "library.showFavourites")}
				onPress={() => onChange({ onlyFavourites: !onlyFavourites })}
			/>
			<IconButton {...pinAction} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	actions: { flexDirection: "row", marginRight: -theme.space(1.5) },
}));
