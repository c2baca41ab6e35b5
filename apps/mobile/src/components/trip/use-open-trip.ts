import { router, useNavigation } from 'expo-router';

import { playLightHaptic } from '@/ui/haptics';
import { useToast } from '@/ui/toast';

const TRIP_ROUTE_NAME = 'trips/[id]/index';

/** Returns a function that closes the current screen, shows the trip and confirms with `message`. */
export function useOpenTrip(): (tripId: string, message: string) => void {
  const navigation = useNavigation();
  const showToast = useToast();

  return function openTrip(tripId, message) {
    const routes = navigation.getState()?.routes ?? [];
    const previousRoute: { name: string; params?: { id?: string } } | undefined =
      routes[routes.length - 2];
    // A share can arrive over a form with unsaved input, which `dismissTo` would close too.
    if (previousRoute?.name === TRIP_ROUTE_NAME && previousRoute.params?.id === tripId)
      router.back();
    else router.replace(`/trips/${tripId}`);
    playLightHaptic();
    showToast(message);
  };
}
