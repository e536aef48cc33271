export { default } from "../../components/statements/StatementScreen";
