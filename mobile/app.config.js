const EMERALD = "#059669";

const applicationId = process.env.APP_ID ?? "com.example.talentbooking";

module.exports = {
  name: "Talent Booking",
  slug: "talent-booking",
  version: "0.1.0",
  scheme: "talentbooking",
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  locales: { es: "./assets/permissions.es.json" },
  ios: { bundleIdentifier: applicationId, config: { usesNonExemptEncryption: false } },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/android-foreground.png", backgroundColor: EMERALD },
    // Libraries ask for these, for features that the app does not use.
    blockedPermissions: [
      "CAMERA",
      "RECORD_AUDIO",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: "single", favicon: "./assets/mark.png" },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      { image: "./assets/mark.png", imageWidth: 120, backgroundColor: EMERALD },
    ],
    ["expo-localization", { supportedLocales: ["en", "es"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-av", { microphonePermission: false }],
    [
      "expo-image-picker",
      {
        photosPermission: "Choose photos for your profile or to send in a chat.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Your position is used to find gigs near you or to place a venue.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
  ],
  extra: { apiUrl: process.env.API_URL, apiPort: process.env.API_PORT ?? "3000" },
};
