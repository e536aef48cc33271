import { space } from "../../constants/tokens";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Row from "../ui/Row";
import Bone from "./Bone";
import Pulse from "./Pulse";

export default function ListSkeleton({ rows = 4, avatar, filters }) {
  return (
    <Pulse>
      {filters ? (
        <>
          <Bone height={48} />
          <Bone width="80%" height={40} />
        </>
      ) : null}
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index} gap={space.lg}>
          <Row gap={space.md}>
            {avatar ? <Bone width={44} height={44} /> : null}
            <Column gap={space.sm} grow>
              <Bone width="75%" height={15} />
              <Bone width="50%" />
            </Column>
            <Bone width={64} height={20} />
          </Row>
          <Row spread>
            <Bone width="45%" />
            <Bone width={56} height={15} />
          </Row>
        </Card>
      ))}
    </Pulse>
  );
}
