export { default } from "../../components/shell/SignedInLayout";

export const unstable_settings = { anchor: "(drawer)" };
