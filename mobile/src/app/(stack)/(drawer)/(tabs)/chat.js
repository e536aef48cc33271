export { default } from "../../../../components/chat/ChatListScreen";
