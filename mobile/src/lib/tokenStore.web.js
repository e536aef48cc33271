const KEY = "session-tokens";

export const readTokens = () => JSON.parse(localStorage.getItem(KEY));

export const writeTokens = (tokens) => localStorage.setItem(KEY, JSON.stringify(tokens));

// Another tab signed in or out. This one must not carry on as its old user with a new user's token.
window.addEventListener("storage", ({ key, oldValue, newValue }) => {
  if (key === KEY && !(JSON.parse(oldValue) && JSON.parse(newValue))) window.location.reload();
});
