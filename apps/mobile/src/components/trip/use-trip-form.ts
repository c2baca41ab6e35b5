import { zodResolver } from '@hookform/resolvers/zod';
import type { TripDetails } from '@wayword/contract/trip';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { tripFormSchema, type TripFormValues } from './trip-form-values';

export type TripForm = UseFormReturn<TripFormValues, unknown, TripDetails>;

export function useTripForm(defaultValues: TripFormValues): TripForm {
  return useForm({ defaultValues, resolver: zodResolver(tripFormSchema) });
}
