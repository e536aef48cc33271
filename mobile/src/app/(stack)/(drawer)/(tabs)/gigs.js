export { default } from "../../../../components/gigs/MyGigsScreen";
