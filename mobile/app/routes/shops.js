export const SHOP_SCREENS = {};
