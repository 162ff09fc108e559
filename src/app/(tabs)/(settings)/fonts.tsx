export { FontsPage as default } from "~/pages/fonts/fonts-page";
