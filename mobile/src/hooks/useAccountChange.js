import { useDispatch } from "react-redux";
import { accountApi } from "../services/accountApi";
import { userLoaded } from "../store/session";
import { useCommand } from "./useCommand";
import { useUser } from "./useUser";

/** The user with any change that is being saved already applied, and a function to make one. */
export function useAccountChange() {
  const dispatch = useDispatch();
  const user = useUser();
  const save = useCommand(accountApi.update, { onSuccess: (saved) => dispatch(userLoaded(saved)) });
  return [save.busy ? { ...user, ...save.input } : user, save.run];
}
