import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ToolButton } from "~/components/playback/tool-button";
import type { LoadedVideo } from "~/domain/playback/session-state";
import { PictureInPictureIcon } from "~/primitives/custom-icons";
import type { IconComponent } from "~/primitives/icon";
import { CastIcon } from "~/primitives/icons";
import { showToast } from "~/primitives/toast";
import type { EngineCapabilities } from "~/services/playback-engine";
import { useAppContext } from "~/state/app-context";
import { MIN_TOUCH_SIZE } from "~/theme/themes";
import { useTheme } from "~/theme/use-theme";

export function CastButton({ video }: { video: LoadedVideo }): ReactNode {
	const { t } = useTranslation();
	const theme = useTheme();
	const { castPicker } = useAppContext();
	if ("open" in castPicker) {
		return (
			<OutputButton video={video} capability="casting" icon={CastIcon} onStart={castPicker.open} />
		);
	}
	return video.engine.capabilities.casting ? (
		<castPicker.Button
			label={t("player.casting.title")}
			color={theme.colors.onArtwork}
			size={MIN_TOUCH_SIZE}
		/>
	) : (
		<OutputButton video={video} capability="casting" icon={CastIcon} />
	);
}

export function PictureInPictureButton({ video }: { video: LoadedVideo }): ReactNode {
	return (
		<OutputButton
			video={video}
			capability="pictureInPicture"
			icon={PictureInPictureIcon}
			onStart={() => video.engine.startPictureInPicture()}
		/>
	);
}

interface OutputButtonProps {
	video: LoadedVideo;
	capability: keyof EngineCapabilities;
	icon: IconComponent;
	onStart?(): Promise<void>;
}

function OutputButton({ video, capability, icon, onStart }: OutputButtonProps): ReactNode {
	const { t } = useTranslation();
	return (
		<ToolButton
			icon={icon}
			label={t(`player.${capability}.title`)}
			isCompact
			disabledHint={
				video.engine.capabilities[capability]
					? undefined
					: t(`player.${capability}.needsSystemPlayer`)
			}
			onPress={() => onStart?.().catch(() => showToast(t(`player.${capability}.unavailable`)))}
		/>
	);
}
