import { wordQuickly } from "../platform/i18n.js";
import { sideOf } from "../talent/authority.js";

/** A message may have a `_talent` or `_organizer` variant for that side's readers. */
export function presentNotification(notification, reader, language = reader.language) {
  const word = (part) =>
    wordQuickly(
      language,
      `notifications:${notification.kind}.${part}`,
      sideOf(reader),
      notification.values,
    );
  const { id, kind, subject, talentId, createdAt, readAt } = notification;
  return {
    id,
    kind,
    subject,
    talentId,
    createdAt,
    readAt,
    title: word("title"),
    body: word("body"),
  };
}
