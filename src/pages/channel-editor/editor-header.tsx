import { router } from "expo-router";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ChannelCover } from "~/components/channels/channel-cover";
import { DetailColumn } from "~/components/media/detail/detail-column";
import { SectionHeader } from "~/components/section-header";
import { SwitchRow } from "~/components/switch-row";
import { channelNameSchema } from "~/domain/channels/channels";
import type { ChannelDraft } from "~/models/channel";
import { Button } from "~/primitives/button";
import { AddIcon } from "~/primitives/icons";
import { TextField } from "~/primitives/text-field";
import { getNameErrorText } from "~/translations/name-error-text";
import { useDraftEntries } from "./channel-form";

export function EditorHeader(): ReactNode {
	const { t } = useTranslation();
	const [entries] = useDraftEntries();
	const channelId = useWatch<ChannelDraft, "id">({ name: "id" });
	const addButton = (
		<Button
			size="small"
			icon={AddIcon}
			label={t("channels.editor.add")}
			onPress={() => router.navigate(`/channel-editor/${channelId}/picker`)}
		/>
	);
	return (
		<DetailColumn>
			<View style={styles.nameRow}>
				<ChannelCover items={entries.map(({ item }) => item)} size={64} />
				<NameField />
			</View>
			<ExclusionSwitch name="excludeFinished" />
			<ExclusionSwitch name="excludeRecentlyStarted" />
			<View style={styles.sectionHeader}>
				<SectionHeader title={t("channels.editor.entries")} action={addButton} />
			</View>
		</DetailColumn>
	);
}

function NameField(): ReactNode {
	const { t } = useTranslation();
	const {
		field: { ref: registerInput, value, onChange },
		fieldState,
	} = useController<ChannelDraft, "name">({ name: "name" });
	return (
		<View style={styles.nameField}>
			<TextField
				ref={registerInput}
				label={t("channels.editor.name")}
				isLabelHidden
				returnKeyType="done"
				value={value}
				error={fieldState.error && getNameErrorText(fieldState.error, channelNameSchema)}
				onChangeText={onChange}
			/>
		</View>
	);
}

function ExclusionSwitch({
	name,
}: {
	name: "excludeFinished" | "excludeRecentlyStarted";
}): ReactNode {
	const { t } = useTranslation();
	const { field } = useController<ChannelDraft, typeof name>({ name });
	return (
		<SwitchRow
			title={t(`channels.editor.${name}.title`)}
			caption={t(`channels.editor.${name}.caption`)}
			isOn={field.value}
			onChange={field.onChange}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	nameRow: { flexDirection: "row", gap: theme.space(1.5), paddingHorizontal: theme.screenMargin },
	nameField: { flex: 1, paddingTop: theme.space(1) },
	sectionHeader: { paddingTop: theme.space(1.5) },
}));
