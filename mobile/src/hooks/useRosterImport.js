import { nanoid } from "@reduxjs/toolkit";
import { MAX_SHEET_BYTES, MAX_SHEET_MEGABYTES } from "@talent-booking/domain/rosterSheets";
import { getDocumentAsync } from "expo-document-picker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { documentBytes } from "../lib/documentBytes";
import { showError } from "../lib/overlays";
import { rosterSheetApi } from "../services/rosterSheetApi";
import { useRecord } from "./useRecord";

/** A chosen file, the corrections made to it, and the server's preview of importing it. */
export function useRosterImport() {
  const { t } = useTranslation("rosterImport");
  const [sheet, setSheet] = useState(null);
  const fileId = sheet?.file.id;

  const preview = useRecord(
    ["rosterImport", fileId, sheet?.columns, sheet?.cities],
    () => rosterSheetApi.preview(sheet),
    {
      enabled: Boolean(sheet),
      placeholderData: (data, query) => (query?.queryKey[1] === fileId ? data : undefined),
      // Reading it again means uploading it again.
      staleTime: "static",
      gcTime: 0,
      meta: { saved: false },
    },
  );

  async function chooseFile() {
    // Phones label CSV in too many ways to filter by type.
    const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!picked) return;
    if (picked.size > MAX_SHEET_BYTES) throw new Error(t("tooLarge", { max: MAX_SHEET_MEGABYTES }));
    const file = { id: nanoid(), name: picked.name, bytes: await documentBytes(picked) };
    setSheet({ file, cities: {} });
  }

  return {
    sheet,
    preview,
    chooseFile: () => chooseFile().catch(showError),
    chooseColumns: (columns) => setSheet({ ...sheet, columns }),
    chooseCity: (line, cityId) =>
      setSheet({ ...sheet, cities: { ...sheet.cities, [line]: cityId } }),
  };
}
