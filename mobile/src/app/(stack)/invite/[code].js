export { default } from "../../../components/roster/InviteScreen";
