import { useEffect, useRef } from "react";

/** Returns a factory of controllers. The latest one aborts when the caller unmounts. */
export function useAbortOnUnmount(): () => AbortController {
	const latestController = useRef<AbortController>(null);
	useEffect(() => () => latestController.current?.abort(), []);
	return () => {
		latestController.current = new AbortController();
		return latestController.current;
	};
}
