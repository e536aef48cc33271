import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { showError, showToast } from "../lib/overlays";
import { refreshQueries } from "../lib/queryClient";

/**
 * A change on the server. `run(input)` never throws: it resolves to the answer, or to undefined
 * once the failure has been shown. It stays busy until the screen has its fresh data.
 */
export function useCommand(send, { successMessage, onSuccess, onError = showError } = {}) {
  const underWay = useRef(new Set());
  const mutation = useMutation({
    mutationFn: (input) => send(input),
    // Offline, a command fails at once. It must not wait and then spend money unattended.
    networkMode: "always",
    onSuccess(answer, input) {
      if (successMessage) showToast(successMessage);
      onSuccess?.(answer, input);
      return refreshQueries();
    },
    onError(error, input) {
      onError(error, input);
      if (error.status > 401) refreshQueries();
    },
  });

  async function run(input) {
    const submission = JSON.stringify(input);
    if (underWay.current.has(submission)) return undefined;
    underWay.current.add(submission);
    const answer = await mutation.mutateAsync(input).catch(() => undefined);
    underWay.current.delete(submission);
    return answer;
  }

  return { run, busy: mutation.isPending, input: mutation.variables, error: mutation.error };
}
