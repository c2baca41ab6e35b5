import { useAppSelector } from '../store/use-app-selector';
import { selectIsOnline } from './connectivity-slice';

/** True while our own server answers its health check. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
