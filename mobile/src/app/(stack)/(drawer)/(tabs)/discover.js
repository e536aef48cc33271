export { default } from "../../../../components/discover/DiscoverScreen";
