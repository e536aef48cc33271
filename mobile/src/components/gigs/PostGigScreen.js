import { Redirect, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFreshRecord } from "../../hooks/useFreshRecord";
import { useUser } from "../../hooks/useUser";
import { gigApi } from "../../services/gigApi";
import { FormSkeleton, QueryBoundary, Screen } from "../ui";
import GigComposer from "./GigComposer";
import { blankGigValues, copiedGigValues } from "./gigFormValues";

export default function PostGigScreen() {
  const { t } = useTranslation("gigs");
  const user = useUser();
  const { copy } = useLocalSearchParams();
  const original = useFreshRecord(["gig", copy], () => gigApi.get(copy), {
    enabled: Boolean(copy),
  });
  const [attempt, setAttempt] = useState(0);

  if (user.role !== "organizer") return <Redirect href="/" />;
  if (copy && !original.data) {
    return (
      <Screen title={t("post.title")}>
        <QueryBoundary query={original} skeleton={<FormSkeleton />} />
      </Screen>
    );
  }
  return (
    <GigComposer
      key={attempt}
      copiedId={copy}
      freshValues={copy ? copiedGigValues(original.data) : blankGigValues(user)}
      onStartOver={() => setAttempt(attempt + 1)}
    />
  );
}
