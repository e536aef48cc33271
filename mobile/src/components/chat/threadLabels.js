import { shortName } from "../../utils/shortName";

/** Who is on the other side of a thread, and what it is about, for a user in this role. */
export function threadLabels({ title, talent, organizer }, role) {
  if (role === "organizer")
    return { name: talent.stageName, photoUrl: talent.photoUrl, about: title };
  const about = role === "representative" ? `${shortName(talent.stageName)} · ${title}` : title;
  return { name: organizer.name, about };
}
