export { ContinuePage as default } from "~/pages/continue/continue-page";
