export const SIDE = { left: 'gauche', right: 'droite' };

export const cite = (name: string) => `«\u00a0${name}\u00a0»`;
