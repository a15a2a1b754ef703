export const personalDirections = {};
