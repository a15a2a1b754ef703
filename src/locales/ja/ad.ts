export const ad = { label: '広告' };
