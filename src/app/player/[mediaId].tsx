import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";
import { PlayerPage } from "~/pages/player/player-page";

const paramsSchema = z.object({
	mediaId: z.string(),
	startPositionSec: z.coerce.number().nonnegative().optional().catch(undefined),
	versionId: z.string().optional().catch(undefined),
	queueId: z.string().optional().catch(undefined),
});

export default function PlayerRoute(): ReactNode {
	return <PlayerPage request={paramsSchema.parse(useLocalSearchParams())} />;
}
