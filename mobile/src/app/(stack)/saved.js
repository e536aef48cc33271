export { default } from "../../components/discover/MarkedGigsScreen";
