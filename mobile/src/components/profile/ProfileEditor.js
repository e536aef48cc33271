import { profileChangesSchema } from "@talent-booking/domain/schemas/talent";
import Eye from "lucide-react-native/icons/eye";
import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { usePhotoUpload } from "../../hooks/usePhotoUpload";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { goBack } from "../../lib/navigation";
import { profileApi } from "../../services/profileApi";
import { Banner, Button, Form, Screen, SubTabs } from "../ui";
import ActProfile from "./ActProfile";
import GalleryEditor from "./GalleryEditor";
import ProfileFields from "./ProfileFields";

const FIELDS = [
  "stageName",
  "categories",
  "cityId",
  "travelRadiusKm",
  "genres",
  "bio",
  "feeMin",
  "feeMax",
  "currency",
  "setLengthMin",
  "riderNotes",
];

const valuesOf = (act) => ({
  ...Object.fromEntries(FIELDS.map((name) => [name, act[name]])),
  place: { name: act.city },
  media: act.media.map(({ type, url, caption }) => ({ type, url, caption })),
});

/** The act as saving would leave it. A field that cannot be read yet shows as it was. */
const previewOf = (act, values) => ({
  ...act,
  ...Object.fromEntries(Object.entries(values).filter(([, value]) => !value?.problem)),
  city: values.place.name,
  canManage: false,
});

export default function ProfileEditor({ act }) {
  const { t } = useTranslation("profile");
  const [tab, setTab] = useState("details");
  const form = useSchemaForm({
    schema: profileChangesSchema,
    defaultValues: valuesOf(act),
    send: (changes) => profileApi.change(act.id, changes),
    successMessage: t("editor.saved"),
    onSuccess: goBack,
  });
  const gallery = useFieldArray({ control: form.control, name: "media" });
  const upload = usePhotoUpload(({ url, localUri }) =>
    gallery.append({ type: "photo", url, localUri, caption: "" }, { shouldFocus: false }),
  );

  function save() {
    // Any error is shown beside its field.
    setTab("details");
    form.submit();
  }

  return (
    <Screen
      title={t("edit")}
      subtitle={act.stageName}
      top={
        <SubTabs
          options={["details", "preview"].map((value) => ({ value, label: t(`editor.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
      footer={
        <Button
          grow
          label={t("common:save")}
          busy={form.busy}
          disabled={upload.busy}
          onPress={save}
        />
      }
    >
      {tab === "preview" ? (
        <>
          <Banner icon={Eye} message={t("editor.previewHint")} />
          <ActProfile act={previewOf(act, form.getValues())} />
        </>
      ) : (
        <Form form={form}>
          <GalleryEditor
            gallery={gallery}
            upload={upload}
            error={form.formState.errors.media?.message}
          />
          <ProfileFields />
        </Form>
      )}
    </Screen>
  );
}
