import { radii } from "../../constants/tokens";
import Card from "../ui/Card";
import Bone from "./Bone";
import Pulse from "./Pulse";

export default function DetailSkeleton() {
  return (
    <Pulse>
      <Bone height={60} radius={radii.nested} />
      {[28, 15].map((leadHeight) => (
        <Card key={leadHeight}>
          <Bone width="25%" />
          <Bone width="55%" height={leadHeight} />
          <Bone width="85%" />
          <Bone width="70%" />
        </Card>
      ))}
    </Pulse>
  );
}
