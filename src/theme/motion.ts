export const durationsMs = { ring: 700, bars: 650, card: 450, overlay: 240, skeletonPulse: 900 } as const;

export const pressedOpacities = { button: 0.85, row: 0.7 } as const;
