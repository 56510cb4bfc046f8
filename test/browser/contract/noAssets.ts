// Only Metro can bundle expo-asset, and only printing uses it.
export const Asset = {};
