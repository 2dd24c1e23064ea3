export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const RADII = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 };

export const SIZES = { touchTarget: 44, field: 56, chip: 36, tabBar: 70, tabBarMargin: 15 };
