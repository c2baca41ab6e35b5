import { router } from 'expo-router';

import type { Place } from '@/components/place/place-text';

export function openAskComposer({ city, country }: Place): void {
  router.push({ pathname: '/asks/new', params: { city, country: country ?? '' } });
}
