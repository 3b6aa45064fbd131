export const radius = { xs: 4, sm: 8, md: 12, card: 14, lg: 16, xl: 24, full: 999 } as const;
