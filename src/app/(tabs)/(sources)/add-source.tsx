export { AddSourcePage as default } from "~/pages/add-source/add-source-page";
