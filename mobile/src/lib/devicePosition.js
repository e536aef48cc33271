import * as Location from "expo-location";

/** `{ lat, lng }`, or null if it is refused or unknown. With `ask: false` it never prompts. */
export async function readDevicePosition({ ask = true } = {}) {
  try {
    const { granted } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted) return null;
    const { coords } = await Location.getCurrentPositionAsync();
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
