export default function ClaimActEntry() {
  return null;
}
