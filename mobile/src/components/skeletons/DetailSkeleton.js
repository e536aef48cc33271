import { radii } from "../../constants/tokens";
import Card from "../ui/Card";
import Bone from "./Bone";
import Pulse from "./Pulse";

const LEAD_HEIGHTS = { banner: 60, totals: 230, photo: 240, month: 340 };

/** `lead` names what the screen has above its cards, if anything. */
export default function DetailSkeleton({ lead }) {
  return (
    <Pulse>
      {lead ? <Bone height={LEAD_HEIGHTS[lead]} radius={radii.nested} /> : null}
      {[28, 15].map((titleHeight) => (
        <Card key={titleHeight}>
          <Bone width="25%" />
          <Bone width="55%" height={titleHeight} />
          <Bone width="85%" />
          <Bone width="70%" />
        </Card>
      ))}
    </Pulse>
  );
}
