export const ASIAN_DISH_FILES = [];
