export { default } from "../../../components/help/ConversationScreen";
