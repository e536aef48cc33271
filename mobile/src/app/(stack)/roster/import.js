export { default } from "../../../components/rosterImport/RosterImportScreen";
