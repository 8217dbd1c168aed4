// The browser's font size stands in for the phone's text size.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useSystemTextScale = () => scale;
