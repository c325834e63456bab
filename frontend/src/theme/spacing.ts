export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, page: 48 };

export const MIN_TOUCH_SIZE = 44;
