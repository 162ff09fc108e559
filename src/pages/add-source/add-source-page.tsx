import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "~/components/screen/screen";
import { ScreenScrollView } from "~/components/screen/screen-scroll";
import { SOURCE_ICONS } from "~/components/source-icons";
import { openSourceForm } from "~/components/source-navigation";
import { ImportIcon } from "~/primitives/icons";
import { ChoiceGroup, ChoiceRow } from "./choice-group";
import { useFileImport } from "./use-file-import";
import { useFolderPicker } from "./use-folder-picker";

const NETWORK_CHOICES = [
	{ choice: "mediaServer", type: "server_a" },
	{ choice: "webdav", type: "webdav" },
	{ choice: "smb", type: "smb" },
	{ choice: "link", type: "link" },
] as const;

export function AddSourcePage(): ReactNode {
	const { t } = useTranslation();
	const pickFolder = useFolderPicker();
	const startImport = useFileImport();
	return (
		<Screen title={t("sources.addSource")}>
			<ScreenScrollView>
				<ChoiceGroup title={t("sourceForm.choices.onThisPhone")}>
					<ChoiceRow choice="localFolder" icon={SOURCE_ICONS.local_folder} onPress={pickFolder} />
					<ChoiceRow choice="importFiles" icon={ImportIcon} onPress={startImport} />
				</ChoiceGroup>
				<ChoiceGroup title={t("sourceForm.choices.onYourNetwork")}>
					{NETWORK_CHOICES.map(({ choice, type }) => (
						<ChoiceRow
							key={choice}
							choice={choice}
							icon={SOURCE_ICONS[type]}
							onPress={() => openSourceForm({ type })}
						/>
					))}
				</ChoiceGroup>
			</ScreenScrollView>
		</Screen>
	);
}
