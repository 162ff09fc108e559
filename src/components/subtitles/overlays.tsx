import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import type { AppContext } from "~/domain/app-context";
import type { SystemFonts } from "~/services/system-fonts";
import { useAppContext } from "~/state/app-context";
import type { AssOverlayProps, PgsOverlayProps } from "./overlay-props";

interface LoadedSkia {
	canvases: typeof import("./skia-canvases");
	systemFonts: SystemFonts;
}

async function loadSkia(context: AppContext): Promise<LoadedSkia> {
	// The library binds to the Skia runtime when it is evaluated, so the order matters.
	const systemFonts = await context.initializeSkia();
	return { systemFonts, canvases: await import("./skia-canvases") };
}

function useSkia(onError: (error: unknown) => void): LoadedSkia | undefined {
	const context = useAppContext();
	const [skia, setSkia] = useState<LoadedSkia>();
	const reportError = useEffectEvent(onError);

	useEffect(() => {
		loadSkia(context).then(setSkia, reportError);
	}, [context]);

	return skia;
}

/** Draws a styled ASS script over the video. */
export function AssOverlay(props: AssOverlayProps): ReactNode {
	const skia = useSkia(props.onError);
	return skia && <skia.canvases.AssCanvas {...props} systemFonts={skia.systemFonts} />;
}

/** Draws PGS image subtitles over the video. */
export function PgsOverlay(props: PgsOverlayProps): ReactNode {
	const skia = useSkia(props.onError);
	return skia && <skia.canvases.PgsCanvas {...props} />;
}
