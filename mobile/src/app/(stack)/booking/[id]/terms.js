export { default } from "../../../../components/contracts/TermsScreen";
