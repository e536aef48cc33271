export { default } from "../../components/home/NeedsScreen";
