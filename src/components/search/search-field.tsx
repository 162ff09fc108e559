import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SearchIcon } from "~/primitives/custom-icons";
import { Icon } from "~/primitives/icon";
import { IconButton } from "~/primitives/icon-button";
import { ClearIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { TextField, type TextFieldProps } from "~/primitives/text-field";
import { useChangeAnnouncement } from "~/primitives/use-change-announcement";

/** Each word becomes one SQL term, and SQLite limits an expression's depth to 1,000. */
const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps extends Pick<TextFieldProps, "label" | "autoFocus" | "isInSheet"> {
	value: string;
	/** Shown at the end of the field, such as the number of results. */
	summary?: string;
	onChangeText(text: string): void;
}

export function SearchField({ summary, ...props }: SearchFieldProps): ReactNode {
	const { t } = useTranslation();
	useChangeAnnouncement(summary);
	const clearButton = (
		<IconButton
			icon={ClearIcon}
			label={t("library.search.clear")}
			onPress={() => props.onChangeText("")}
		/>
	);
	return (
		<View style={styles.field}>
			<TextField
				{...props}
				isLabelHidden
				role="searchbox"
				returnKeyType="search"
				autoCapitalize="none"
				autoCorrect={false}
				// In landscape, Android's full-screen editor would cover the results.
				disableFullscreenUI
				maxLength={MAX_SEARCH_LENGTH}
				leading={
					<View style={styles.icon}>
						<Icon icon={SearchIcon} color="secondaryText" size={18} />
					</View>
				}
				trailing={
					props.value !== "" && (
						<>
							{summary !== undefined && (
								<Text variant="caption" color="secondaryText">
									{summary}
								</Text>
							)}
							{clearButton}
						</>
					)
				}
			/>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	field: { paddingHorizontal: theme.screenMargin, paddingBottom: theme.space(1) },
	icon: { paddingLeft: theme.space(1.5) },
}));
