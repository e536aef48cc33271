import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { readDevicePosition } from "../lib/devicePosition";

// To about 100 metres: enough to rank by, and no more than that leaves the device.
const coarse = (degrees) => Number(degrees.toFixed(3));

const originAt = (position) =>
  position && { isDevice: true, lat: coarse(position.lat), lng: coarse(position.lng) };

/**
 * Gives a function that asks for the device's position and resolves to whether it was given. While
 * the search is "near me", the position is renewed on each visit, without ever asking again.
 */
export function useNearMe({ origin, setOrigin }) {
  const isFollowing = Boolean(origin?.isDevice);
  const renew = useCallback(() => {
    if (!isFollowing) return undefined;
    let isWanted = true;
    readDevicePosition({ ask: false }).then((position) => {
      if (isWanted) setOrigin(originAt(position));
    });
    return () => {
      isWanted = false;
    };
  }, [isFollowing, setOrigin]);
  useFocusEffect(renew);

  return async () => {
    const position = await readDevicePosition();
    setOrigin(originAt(position));
    return Boolean(position);
  };
}
