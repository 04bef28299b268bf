import type { Point } from '@rel/domain/rules/geo';
import { MINUTE } from '@rel/domain/rules/ist';
import { useQuery } from '@tanstack/react-query';
import { geolocation } from '../services/geolocation';
import { useDevice } from '../stores/device';

/** Where the phone is, if it may know without asking. While `updating`, that is where it last was. */
export function useOwnPosition(): { position: Point | undefined; updating: boolean } {
  const { location, demoLocation } = useDevice();
  const allowed = location === 'granted';
  const { data, isFetching } = useQuery({
    queryKey: ['own position'],
    queryFn: () => geolocation.locate({ silent: true }),
    enabled: allowed && !demoLocation,
    networkMode: 'always',
    staleTime: MINUTE,
    gcTime: MINUTE,
  });
  if (demoLocation) return { position: { lat: demoLocation.lat, lng: demoLocation.lng }, updating: false };
  return { position: (allowed && data) || undefined, updating: isFetching };
}
