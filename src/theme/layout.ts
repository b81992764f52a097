export const spacing = { gutter: 16, card: 16, hero: 20, betweenCards: 12, betweenTiles: 8 } as const;

export const radii = { card: 16, rowGroup: 14, button: 12, pill: 20 } as const;

export const MIN_TOUCH_SIZE = 44;
