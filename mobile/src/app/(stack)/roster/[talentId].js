export { default } from "../../../components/roster/RosterActScreen";
