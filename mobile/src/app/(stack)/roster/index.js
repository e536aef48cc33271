export { default } from "../../../components/roster/RosterScreen";
