import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Banner } from "../ui";

export default function WarningBanners({ warnings }) {
  return warnings.map(({ code, message }) => (
    <Banner key={code} tone="waiting" icon={TriangleAlert} message={message} />
  ));
}
