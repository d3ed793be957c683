export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { input: 10, card: 12, dialog: 18, pill: 28 };

export const MIN_TOUCH_SIZE = 44;
