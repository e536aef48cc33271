export { default } from "../../../components/offers/OfferScreen";
