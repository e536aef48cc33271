export { default } from "../../../../components/contracts/ContractScreen";
