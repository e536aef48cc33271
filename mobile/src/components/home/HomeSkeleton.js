import { StyleSheet } from "react-native";
import { radii, space } from "../../constants/tokens";
import { Bone, Card, Column, Pulse, Row } from "../ui";

const need = (key) => (
  <Row key={key} gap={space.md}>
    <Bone width={36} height={36} />
    <Column grow gap={space.sm}>
      <Bone width="70%" height={14} />
      <Bone width="45%" height={10} />
    </Column>
  </Row>
);

const tile = (key) => (
  <Card key={key} style={styles.tile}>
    <Bone width={36} height={36} />
    <Bone width="70%" height={10} />
    <Bone width="35%" height={20} />
  </Card>
);

export default function HomeSkeleton() {
  return (
    <Pulse>
      <Card gap={space.xl}>{[0, 1, 2].map(need)}</Card>
      <Row gap={space.md}>{[0, 1].map(tile)}</Row>
      <Row gap={space.md}>{[0, 1].map(tile)}</Row>
    </Pulse>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: radii.tile },
});
