export type ExportedAsset = { fileName: string; sizeBytes: number };

export type ExportedBundle = {
  sizeBytes: number;
  /** From the source map: relative to the project root, with a leading slash. */
  modulePaths: string[];
  assets: ExportedAsset[];
};

const ENTRY_MODULE_PATH = '/index.ts';
const NON_PRODUCTION_MODULE_PATH = /^\/(dev|test|scripts)\//;
const FONT_FILE_NAME = /\.(ttf|otf|ttc|woff2?)$/i;
const ALLOWED_FONTS = [
  'Ionicons.ttf',
  'Nunito_400Regular.ttf',
  'Nunito_500Medium.ttf',
  'Nunito_600SemiBold.ttf',
  'Nunito_700Bold.ttf',
  'Nunito_800ExtraBold.ttf',
];

export function checkBundle({ modulePaths, assets }: ExportedBundle): string[] {
  // If the path format changed, the module check would pass without matching anything.
  const entryViolations = modulePaths.includes(ENTRY_MODULE_PATH)
    ? []
    : [`Source map does not list ${ENTRY_MODULE_PATH}`];
  return [
    ...entryViolations,
    ...modulePaths
      .filter((modulePath) => NON_PRODUCTION_MODULE_PATH.test(modulePath))
      .map((modulePath) => `Non-production module in the bundle: ${modulePath}`),
    ...assets
      .filter(({ fileName }) => FONT_FILE_NAME.test(fileName) && !ALLOWED_FONTS.includes(fileName))
      .map(({ fileName }) => `Unexpected font: ${fileName}`),
  ];
}
