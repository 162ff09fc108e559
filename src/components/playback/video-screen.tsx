import { BlurTargetView } from "expo-blur";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useAppContext } from "~/state/app-context";
import { useScreenBlurTarget } from "../screen/use-screen-blur-target";

const BLACK_SCREEN = { flex: 1, backgroundColor: "black" };

/** The frame of a page that plays video. Background work yields to it while it is mounted. */
export function VideoScreen({ children }: PropsWithChildren): ReactNode {
	const blurTarget = useScreenBlurTarget();
	const { workQueues } = useAppContext();
	useEffect(() => workQueues.yieldToPlayback(), [workQueues]);
	return (
		<BlurTargetView ref={blurTarget} style={BLACK_SCREEN}>
			{children}
		</BlurTargetView>
	);
}
