// NetInfo's web build misses the browser's own online and offline events in Chromium.
export function watchNetwork(report) {
  const check = () => report(navigator.onLine);
  const listening = new AbortController();
  window.addEventListener("online", check, { signal: listening.signal });
  window.addEventListener("offline", check, { signal: listening.signal });
  check();
  return () => listening.abort();
}
