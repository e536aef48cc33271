import { Bone, Pulse, Row } from "../ui";

const WIDTHS = [190, 140, 230, 110];

export default function MessagesSkeleton() {
  return (
    <Pulse>
      {WIDTHS.map((width, index) => (
        <Row key={width} style={{ justifyContent: index % 2 ? "flex-end" : "flex-start" }}>
          <Bone width={width} height={44} />
        </Row>
      ))}
    </Pulse>
  );
}
