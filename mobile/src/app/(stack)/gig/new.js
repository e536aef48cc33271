export { default } from "../../../components/gigs/PostGigScreen";
