export { default } from "../../../../components/profile/ActScreen";
