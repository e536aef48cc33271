export { default } from "../../../../components/gigs/EditGigScreen";
