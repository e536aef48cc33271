export const textScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
