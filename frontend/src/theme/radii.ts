export const radii = { input: 8, button: 12, card: 16, sheet: 24, pill: 999 };
