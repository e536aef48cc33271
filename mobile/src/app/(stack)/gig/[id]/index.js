export { default } from "../../../../components/gigs/GigScreen";
