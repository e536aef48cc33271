export { default } from "../components/shell/StartRedirect";
