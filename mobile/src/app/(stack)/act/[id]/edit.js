export { default } from "../../../../components/profile/EditActScreen";
