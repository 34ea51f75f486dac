export const SOURCE_KINDS = ['camera', 'watch', 'bluetooth', 'simulated'] as const;

export type SourceKind = (typeof SOURCE_KINDS)[number];
