export { default } from "../../../components/offers/NewOfferScreen";
