import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { i18n } from "../lib/i18n";
import { accountApi } from "../services/accountApi";
import { userLoaded } from "../store/session";
import { useUser } from "./useUser";

/** Keeps the stored user, and the app's language, the same as on the server. */
export function useAccountSync() {
  const dispatch = useDispatch();
  const { language } = useUser();
  const { data: user } = useQuery({
    queryKey: ["me", "account"],
    queryFn: accountApi.me,
    meta: { saved: false },
  });
  useEffect(() => {
    if (user) dispatch(userLoaded(user));
  }, [user, dispatch]);
  useEffect(() => {
    if (language !== i18n.language) i18n.changeLanguage(language);
  }, [language]);
}
