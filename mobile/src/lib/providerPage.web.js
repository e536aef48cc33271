export const client = "web";

export const openProviderPage = (url) => window.location.assign(url);
