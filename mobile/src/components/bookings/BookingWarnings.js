import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Banner } from "../ui";

export default function BookingWarnings({ booking }) {
  return booking.warnings.map(({ code, message }) => (
    <Banner key={code} tone="waiting" icon={TriangleAlert} title={message} />
  ));
}
