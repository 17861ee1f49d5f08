import { execFileSync } from "node:child_process";

import createConfig from "./app.config";

interface ManifestEntry {
  $: Record<string, string>;
}

function getConfig(variables: Record<string, string>) {
  const environment = jest.replaceProperty(process, "env", { NODE_ENV: "test", ...variables });
  try {
    return createConfig();
  } finally {
    environment.restore();
  }
}

describe("the server's address", () => {
  const getApiBaseUrl = (variables: Record<string, string>) =>
    getConfig(variables).extra?.apiBaseUrl;

  test.each([
    ["development", true],
    ["production", false],
  ])("a %s build allows plain HTTP to the local network: %s", (variant, isAllowed) => {
    const { ios } = getConfig({ APP_VARIANT: variant, API_BASE_URL: "https://example.org" });
    expect(ios?.infoPlist?.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: isAllowed,
    });
  });

  test.each(["", "http://example.org"])("a production build refuses %j", (url) => {
    const variables = { APP_VARIANT: "production", API_BASE_URL: url };
    expect(() => getApiBaseUrl(variables)).toThrow("API_BASE_URL");
  });

  test("a trailing slash is removed", () => {
    const variables = { APP_VARIANT: "production", API_BASE_URL: "https://example.org/" };
    expect(getApiBaseUrl(variables)).toBe("https://example.org");
  });

  test("an Android build refuses to start without a maps key", () => {
    expect(() => getApiBaseUrl({ EAS_BUILD_PLATFORM: "android" })).toThrow("ANDROID_MAPS_API_KEY");
  });
});

describe("the generated native configuration", () => {
  const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const output = execFileSync(process.execPath, command, {
    cwd: __dirname,
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", ANDROID_MAPS_API_KEY: "test-key" },
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  const { manifest } = android.manifest;

  test("iOS asks only for location while in use, photos and the calendar", () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
    expect(keys.sort()).toEqual([
      "NSCalendarsUsageDescription",
      "NSCameraUsageDescription",
      // Added by expo-dev-client, which removes it from release builds.
      "NSLocalNetworkUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test("Android declares no background location, microphone or calendar permission", () => {
    const names = (manifest["uses-permission"] as ManifestEntry[])
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"]!.replace("android.permission.", ""));
    expect(names.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("the maps key comes from the environment", () => {
    expect(manifest.application[0]["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "test-key" },
    });
  });

  test("both platforms back up the visit log", () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
    expect(manifest.application[0].$).toMatchObject({
      "android:fullBackupContent": "@xml/backup_rules",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });
});
