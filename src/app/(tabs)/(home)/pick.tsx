export { PickForMePage as default } from "~/pages/pick/pick-for-me-page";
