const HOSTED_SERVICE_PACKAGE =
  /^(expo-(updates|insights|eas-client|observe)$|@sentry\/|@react-native-firebase\/)/;

/** `nativePackages` are the dependencies with native code for the platform being checked. */
export function checkLinkedPackages(
  nativePackages: readonly string[],
  linkedPackages: readonly string[]
): string[] {
  return [
    ...nativePackages
      .filter((name) => !linkedPackages.includes(name))
      .map((name) => `Native library is not autolinked: ${name}`),
    ...linkedPackages
      .filter((name) => HOSTED_SERVICE_PACKAGE.test(name))
      .map((name) => `Client of a hosted service is autolinked: ${name}`),
  ];
}
