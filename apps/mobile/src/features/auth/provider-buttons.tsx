import type { IdentityProvider } from '@wayword/contract/server-config';
import type { ReactNode } from 'react';

import { useServerConfig } from '@/lib/config/use-server-config';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { useProviderSignIn } from './use-provider-sign-in';

/** One button for each identity provider that the server's operator has configured. */
export function ProviderButtons(): ReactNode {
  const providers = useServerConfig().data?.providers ?? [];
  if (providers.length === 0) return null;
  return (
    <>
      <Text variant="bodySmall" color="textMuted" align="center">
        or
      </Text>
      {providers.map((provider) => (
        <ProviderButton key={provider.id} provider={provider} />
      ))}
    </>
  );
}

function ProviderButton({ provider }: { provider: IdentityProvider }): ReactNode {
  const { signIn, isPending, errorMessage } = useProviderSignIn(provider);
  return (
    <>
      <Button
        label={`Continue with ${provider.name}`}
        variant="outline"
        loading={isPending}
        onPress={signIn}
      />
      {errorMessage ? (
        <Notice
          tone="error"
          message={errorMessage}
          action={{ label: 'Try again', onPress: signIn }}
        />
      ) : null}
    </>
  );
}
