export const savedDays = {};
