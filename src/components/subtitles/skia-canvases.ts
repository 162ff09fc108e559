/** The entry point of the code that imports Skia. Only `overlays.tsx` loads it, on first use. */
export { AssCanvas } from "./ass/ass-canvas";
export { PgsCanvas } from "./pgs/pgs-canvas";
