import { resolveIncomingLink } from '@/features/navigation/incoming-link';

export function redirectSystemPath({ path }: { path: string }): string {
  return resolveIncomingLink(path);
}
