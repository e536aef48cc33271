import { MAX_MEDIA_ITEMS } from "@talent-booking/domain/schemas/talent";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Link from "lucide-react-native/icons/link";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Button, Card, Divider, FieldFrame, Row } from "../ui";
import AddLinkSheet from "./AddLinkSheet";
import GalleryItemRow from "./GalleryItemRow";

/** `gallery` is the form's field array, and `upload` comes from `usePhotoUpload`. */
export default function GalleryEditor({ gallery, upload, error }) {
  const { t } = useTranslation("profile", { keyPrefix: "gallery" });
  const [isAddingLink, setAddingLink] = useState(false);
  const items = gallery.fields;
  const room = MAX_MEDIA_ITEMS - items.length;
  const portrait = items.find(({ type }) => type === "photo");
  const adding = { grow: true, compact: true, variant: "outline", disabled: room <= 0 };

  return (
    <Card
      label={t("label")}
      right={<AppText variant="caption">{`${items.length}/${MAX_MEDIA_ITEMS}`}</AppText>}
    >
      {items.map((item, index) => (
        <Fragment key={item.id}>
          <GalleryItemRow
            item={item}
            index={index}
            gallery={gallery}
            isPortrait={item === portrait}
          />
          <Divider />
        </Fragment>
      ))}
      <FieldFrame hint={t("hint")} error={error}>
        <Row>
          <Button
            {...adding}
            icon={ImagePlus}
            label={t("addPhotos")}
            busy={upload.busy}
            onPress={() => upload.pick(room)}
          />
          <Button
            {...adding}
            icon={Link}
            label={t("addLink")}
            onPress={() => setAddingLink(true)}
          />
        </Row>
      </FieldFrame>
      {isAddingLink ? (
        <AddLinkSheet
          onAdd={(link) => gallery.append(link, { shouldFocus: false })}
          onClose={() => setAddingLink(false)}
        />
      ) : null}
    </Card>
  );
}
