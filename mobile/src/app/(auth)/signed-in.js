export { default } from "../../components/auth/SocialReturnScreen";
