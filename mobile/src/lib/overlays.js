import { AccessibilityInfo } from "react-native";
import { createSignal } from "./signal";

const TOAST_MS = 3000;

export const currentToast = createSignal(null);
export const currentQuestion = createSignal(null);
export const currentMenu = createSignal(null);

let toastTimer;

export function hideToast() {
  clearTimeout(toastTimer);
  currentToast.set(null);
}

export function showToast(message, { tone = "done", detail, onPress } = {}) {
  clearTimeout(toastTimer);
  currentToast.set({ message, tone, detail, onPress });
  AccessibilityInfo.announceForAccessibility(message);
  toastTimer = setTimeout(hideToast, onPress ? 2 * TOAST_MS : TOAST_MS);
}

export const showError = (error) => showToast(error.message, { tone: "failed" });

/** Resolves to whether the user agreed. */
export function askToConfirm(question) {
  currentQuestion.get()?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      currentQuestion.set(null);
      resolve(agreed);
    };
    currentQuestion.set({ ...question, answer });
  });
}
