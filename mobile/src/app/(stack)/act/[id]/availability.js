export { default } from "../../../../components/availability/AvailabilityScreen";
