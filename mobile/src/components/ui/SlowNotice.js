import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "./AppText";
import Card from "./Card";
import Row from "./Row";
import Spinner from "./Spinner";
import TextButton from "./TextButton";

const SPINNER_AFTER_MS = 2000;
const RETRY_AFTER_MS = 6000;

/** Nothing at first, then a spinner, then a way to try again. */
export default function SlowNotice({ onRetry }) {
  const { t } = useTranslation();
  const [stage, setStage] = useState("quiet");
  useEffect(() => {
    if (stage === "stuck") return undefined;
    const [next, delay] =
      stage === "quiet" ? ["slow", SPINNER_AFTER_MS] : ["stuck", RETRY_AFTER_MS - SPINNER_AFTER_MS];
    const timer = setTimeout(() => setStage(next), delay);
    return () => clearTimeout(timer);
  }, [stage]);

  if (stage === "quiet") return null;
  const retry = () => {
    setStage("slow");
    onRetry();
  };
  return (
    <Card>
      <Row gap={12}>
        <Spinner />
        <AppText style={{ flex: 1 }}>{t(stage === "slow" ? "loading" : "errors.slow")}</AppText>
        {stage === "stuck" ? <TextButton inline label={t("retry")} onPress={retry} /> : null}
      </Row>
    </Card>
  );
}
