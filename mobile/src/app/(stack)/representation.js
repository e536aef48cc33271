export { default } from "../../components/roster/RepresentationScreen";
