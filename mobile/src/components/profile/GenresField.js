import { profileChangesSchema } from "@talent-booking/domain/schemas/talent";
import { useTranslation } from "react-i18next";
import { useTypedValue } from "../../hooks/useTypedValue";
import { FieldFrame, PillInput } from "../ui";

const LONGEST_GENRE = profileChangesSchema.shape.genres.unwrap().element.maxLength;

function parseGenres(text) {
  const genres = text.split(/[,;]/).map((genre) => genre.trim());
  return genres.some(({ length }) => length > LONGEST_GENRE)
    ? { problem: "tooLong", values: { max: LONGEST_GENRE } }
    : { value: [...new Set(genres.filter(Boolean))] };
}

export default function GenresField() {
  const { t } = useTranslation("profile", { keyPrefix: "editor" });
  const { typed, enter, field, error } = useTypedValue({
    name: "genres",
    parse: parseGenres,
    print: (genres) => genres.join(", "),
  });
  return (
    <FieldFrame label={t("genres")} hint={t("genresHint")} error={error}>
      <PillInput
        ref={field.ref}
        label={t("genres")}
        value={typed}
        onChangeText={enter}
        invalid={Boolean(error)}
      />
    </FieldFrame>
  );
}
