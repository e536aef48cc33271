import { queryClient } from "../../lib/queryClient";
import DetailSkeleton from "../skeletons/DetailSkeleton";
import Column from "./Column";
import ErrorNotice from "./ErrorNotice";
import SlowNotice from "./SlowNotice";

/** Saved data outlives a failed refresh, unless the server said that it is no longer the user's. */
export const hasContent = ({ data, error }) =>
  data !== undefined && error?.status !== 403 && error?.status !== 404;

/** A screen's queries tend to fail together, so one retry serves them all. */
async function startOver() {
  await queryClient.cancelQueries({ fetchStatus: "fetching" });
  await queryClient.refetchQueries({ type: "active" });
}

export default function QueryBoundary({ query, skeleton = <DetailSkeleton />, children }) {
  if (hasContent(query)) return children(query.data);
  if (query.isError || query.isPaused) {
    return <ErrorNotice error={query.error} onRetry={startOver} />;
  }
  return (
    <Column>
      <SlowNotice onRetry={startOver} />
      {skeleton}
    </Column>
  );
}
