import { useTranslation } from "react-i18next";
import { AppText, Card, Row, Tag } from "../ui";
import ActSummaryCard from "./ActSummaryCard";
import PhotoGallery from "./PhotoGallery";
import { photoSource } from "./photoSource";
import RecordingsCard from "./RecordingsCard";

/** A profile as organizers see it. The editor's Preview draws it from the form. */
export default function ActProfile({ act }) {
  const { t } = useTranslation("profile");
  const photos = act.media.filter(({ type }) => type === "photo");
  const recordings = act.media.filter(({ type }) => type !== "photo");
  return (
    <>
      {photos.length > 0 ? <PhotoGallery photos={photos} /> : null}
      <ActSummaryCard act={act} photoUrl={photos[0] && photoSource(photos[0])} />
      {act.bio || act.genres.length > 0 ? (
        <Card label={t("about")}>
          {act.bio ? <AppText selectable>{act.bio}</AppText> : null}
          {act.genres.length > 0 ? (
            <Row wrap gap={6}>
              {act.genres.map((genre) => (
                <Tag key={genre} tone="violet" label={genre} />
              ))}
            </Row>
          ) : null}
        </Card>
      ) : null}
      {recordings.length > 0 ? <RecordingsCard recordings={recordings} /> : null}
      {act.riderNotes ? (
        <Card label={t("rider")}>
          <AppText selectable>{act.riderNotes}</AppText>
        </Card>
      ) : null}
    </>
  );
}
