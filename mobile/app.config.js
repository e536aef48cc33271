module.exports = {
  name: "Talent Booking",
  slug: "talent-booking",
  version: "0.1.0",
  scheme: "talentbooking",
  orientation: "portrait",
  userInterfaceStyle: "light",
  web: { output: "single", bundler: "metro" },
  plugins: ["expo-router"],
  extra: { apiUrl: process.env.API_URL, apiPort: process.env.API_PORT ?? "3000" },
};
