import { sizes } from "../../constants/tokens";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Bone from "./Bone";
import Pulse from "./Pulse";

export default function FormSkeleton() {
  return (
    <Pulse>
      {[3, 2].map((fields) => (
        <Card key={fields}>
          <Bone width="35%" height={15} />
          {Array.from({ length: fields }, (_, index) => (
            <Column key={index} gap={8}>
              <Bone width="25%" />
              <Bone height={sizes.control} />
            </Column>
          ))}
        </Card>
      ))}
    </Pulse>
  );
}
