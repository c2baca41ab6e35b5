import { router } from 'expo-router';

import type { Place } from '@/components/place/place-text';

export function openAskComposer({ city, country }: Place): void {
  router.navigate({ pathname: '/asks/new', params: { city, country: country ?? '' } });
}
