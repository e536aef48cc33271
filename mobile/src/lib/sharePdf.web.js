const FRAME_ID = "printed-document";

/** A browser makes PDFs through its print dialog. The frame keeps the app itself off the page. */
export async function sharePdf({ name, html }) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement("iframe"), {
    id: FRAME_ID,
    title: name,
    srcdoc: html,
    inert: true,
    style: "position: fixed; width: 0; height: 0; border: 0",
  });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
