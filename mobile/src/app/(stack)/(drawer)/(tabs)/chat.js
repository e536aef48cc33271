export { default } from "../../../../components/ui/Screen";
