import { sizes } from '@wayword/tokens';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AirmailStripe } from '@/ui/airmail-stripe';
import { Poster } from '@/ui/poster';
import { Screen } from '@/ui/screen';
import { Tagline } from '@/ui/tagline';
import { Text } from '@/ui/text';
import { Wordmark } from '@/ui/wordmark';

import { EmailForm } from './email-form';
import { LegalLinks } from './legal-links';
import { ProviderButtons } from './provider-buttons';
import { useStyles } from './welcome-screen.styles';

export function WelcomeScreen(): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height && width > sizes.column;

  return (
    <Screen
      scroll
      padded={false}
      insetTop={false}
      width="wide"
      contentStyle={isLandscape && styles.landscapePage}
    >
      {/* The poster below the status bar is light in both color schemes. */}
      {isFocused && !isLandscape && <StatusBar style="dark" />}
      <View style={[styles.picture, isLandscape && styles.landscapePicture]}>
        <Poster seed="Lisbon" scene="hillTown" palette="noon" style={styles.poster} />
        <AirmailStripe />
      </View>
      <View style={[styles.content, isLandscape && styles.landscapeContent]}>
        <View style={styles.introduction}>
          <Wordmark size="large" />
          <Tagline />
          <Text align="center" style={styles.summary}>
            Ask anyone for tips, keep the good ones, and take them with you offline.
          </Text>
        </View>
        <EmailForm />
        <ProviderButtons />
        <LegalLinks />
      </View>
    </Screen>
  );
}
