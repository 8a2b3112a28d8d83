export const hasShareSheet = true;
