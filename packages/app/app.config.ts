import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const BRAND_GREEN = "#15803d";
const DEFAULT_APP_IDENTIFIER = "org.sassafras.app";
const DEVELOPMENT_API_BASE_URL = "http://localhost:8080";

/** Libraries and the project template declare these, and the app uses none of them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.READ_CALENDAR",
  "android.permission.WRITE_CALENDAR",
  "android.permission.SYSTEM_ALERT_WINDOW",
];

/** eas.json sets APP_VARIANT. Both the preview and the production variants are release builds. */
function isReleaseBuild(): boolean {
  return (process.env.APP_VARIANT ?? "development") !== "development";
}

function getApiBaseUrl(): string {
  const apiBaseUrl = process.env.API_BASE_URL?.trim().replace(/\/+$/, "");
  if (isReleaseBuild() && !apiBaseUrl?.startsWith("https://")) {
    throw new Error(
      `API_BASE_URL must be an https:// address in a release build, received "${apiBaseUrl ?? ""}"`,
    );
  }
  return apiBaseUrl || DEVELOPMENT_API_BASE_URL;
}

function getAndroidMapsApiKey(): string | undefined {
  const apiKey = process.env.ANDROID_MAPS_API_KEY;
  if (!apiKey && process.env.EAS_BUILD_PLATFORM === "android") {
    throw new Error("ANDROID_MAPS_API_KEY is not set; an Android build crashes without it");
  }
  return apiKey;
}

export default function createConfig(): ExpoConfig {
  const appIdentifier = process.env.APP_IDENTIFIER ?? DEFAULT_APP_IDENTIFIER;
  const projectId = process.env.EAS_PROJECT_ID;
  return {
    name: "Sassafras",
    slug: "sassafras",
    scheme: "sassafras",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    experiments: { typedRoutes: true },
    extra: { apiBaseUrl: getApiBaseUrl(), eas: { projectId } },
    ios: {
      bundleIdentifier: appIdentifier,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Plain HTTP reaches only a development server. Android allows it only in debug builds.
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: !isReleaseBuild(),
        },
        // AsyncStorage holds the visits and favorites, and is excluded from backups by default.
        RCTAsyncStorageExcludeFromBackup: false,
        // Without this, "Save Image" in the share sheet terminates the app.
        NSPhotoLibraryAddUsageDescription: "Sassafras saves a visit's photo when you ask it to.",
      },
    },
    android: {
      package: appIdentifier,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/adaptive-icon.png",
        backgroundColor: BRAND_GREEN,
      },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: [
      // The sitemap is a developer's list of every route, which a link could open.
      ["expo-router", { sitemap: false }],
      "@react-native-community/datetimepicker",
      "./plugins/withAndroidBackupRules.js",
      ["react-native-maps", { androidGoogleMapsApiKey: getAndroidMapsApiKey() }],
      [
        "expo-splash-screen",
        { image: "./assets/adaptive-icon.png", imageWidth: 240, backgroundColor: BRAND_GREEN },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission:
            "Sassafras shows nearby preserves and your position on the trail map.",
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        "expo-image-picker",
        {
          cameraPermission: "Sassafras adds the photos you take to your visit log.",
          photosPermission: "Sassafras adds the photos you choose to your visit log.",
          microphonePermission: false,
        },
      ],
      [
        "expo-calendar",
        {
          calendarPermission: "Sassafras adds the events you sign up for to your calendar.",
          writeOnlyAccess: true,
          writeOnlyCalendarPermission: false,
          remindersPermission: false,
        },
      ],
      ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ],
  };
}
