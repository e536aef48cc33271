// These run in the page.

/** Text that reaches past the app's column, breaks inside a word, or should never reach a screen. */
export function findFlaws() {
  const RAW =
    /undefined|NaN|Invalid Date|\[object|{{|\d{4}-\d\d-\d\d|[a-z]+_[a-z]+|^\w+(\.(?!com$|csv$)[a-z]\w+)+$/;
  const front = [
    ...document.querySelectorAll("[role=main], [role=dialog], [role=alertdialog], [role=menu]"),
  ]
    .filter((part) => part.checkVisibility() && !part.closest("[aria-hidden=true]"))
    .at(-1);
  const edges = front.getBoundingClientRect();
  const scrollsSideways = (node) =>
    node !== front &&
    (getComputedStyle(node).overflowX === "auto" || scrollsSideways(node.parentElement));
  const brokenWords = ({ childNodes }) =>
    [...childNodes]
      .filter((child) => child instanceof Text)
      .flatMap((child) =>
        [...child.data.matchAll(/(?<!\S)[\p{L}\d$,.]{2,14}(?!\S)/gu)].filter(
          ({ 0: word, index }) => {
            const range = new Range();
            range.setStart(child, index);
            range.setEnd(child, index + word.length);
            return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
          },
        ),
      );

  return [...front.querySelectorAll("[dir=auto]:not(input, textarea)")]
    .filter((node) => node.checkVisibility() && node.textContent && !scrollsSideways(node))
    .flatMap((node) => {
      const { left, right } = node.getBoundingClientRect();
      if (RAW.test(node.textContent)) return `raw text: ${node.textContent}`;
      if (brokenWords(node).length > 0) return `breaks a word: ${node.textContent}`;
      return left < edges.left - 1 || right > edges.right + 1 ? `spills: ${node.textContent}` : [];
    });
}

/** What a phone's largest text setting does. The web build ignores the limits, so they are read from React. */
export function doubleText() {
  function scaleOf(node) {
    let fiber = node[Object.keys(node).find((key) => key.startsWith("__reactFiber"))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    const { allowFontScaling = true, maxFontSizeMultiplier = 2 } = fiber?.memoizedProps ?? {};
    return allowFontScaling ? maxFontSizeMultiplier : 1;
  }
  const sized = [...document.querySelectorAll("[dir=auto], [dir=auto] span")].map((node) => {
    const { fontSize, lineHeight } = getComputedStyle(node);
    return [node, scaleOf(node) * parseFloat(fontSize), scaleOf(node) * parseFloat(lineHeight)];
  });
  for (const [node, fontSize, lineHeight] of sized) {
    node.style.fontSize = `${fontSize}px`;
    if (lineHeight) node.style.lineHeight = `${lineHeight}px`;
  }
}

/** Scrolls the screen in front down by most of its height, and answers whether it moved. */
export function scrollOn() {
  const scroller = [...document.querySelectorAll("div")]
    .filter((node) => node.scrollHeight - node.scrollTop - node.clientHeight > 40)
    .filter((node) => getComputedStyle(node).overflowY === "auto")
    .findLast((node) => node.checkVisibility() && !node.closest("[aria-hidden=true]"));
  if (scroller) scroller.scrollTop += scroller.clientHeight - 40;
  return Boolean(scroller);
}

/** An init script: each load starts as a signed-in device that has saved nothing yet. */
export function startAfresh({ user, isOnline }) {
  if (!location.host) return;
  const isSettingUp = location.pathname === "/onboarding";
  const session = JSON.stringify({ user, isSettingUp, resumePath: null });
  localStorage.setItem("persist:talent-booking", JSON.stringify({ session }));
  if (!isOnline) Object.defineProperty(navigator, "onLine", { value: false });
}
