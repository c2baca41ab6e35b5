import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useRunAction } from '@/components/use-run-action';
import { usePreference } from '@/lib/preferences/use-preference';
import { useMe } from '@/lib/session/session-hooks';
import { SegmentedTabs, type TabOption } from '@/ui/segmented-tabs';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import type { AppearanceSetting } from '@/ui/theme/theme';

import { useStyles } from './preferences-section.styles';
import { SettingsSection } from './settings-section';

const appearanceOptions: TabOption<AppearanceSetting>[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function PreferencesSection(): ReactNode {
  const styles = useStyles();
  const runAction = useRunAction();
  const me = useMe();
  const [appearance, setAppearance] = usePreference('appearance');
  const [pendingEmailOnAnswers, setPendingEmailOnAnswers] = useState<boolean | null>(null);

  async function saveEmailOnAnswers(emailOnAnswers: boolean): Promise<void> {
    if (pendingEmailOnAnswers !== null) return;
    setPendingEmailOnAnswers(emailOnAnswers);
    await runAction((actions) => actions.updateProfile({ emailOnAnswers }));
    setPendingEmailOnAnswers(null);
  }

  return (
    <SettingsSection title="Preferences">
      <View style={styles.row}>
        <Text variant="subheading">Appearance</Text>
        <SegmentedTabs options={appearanceOptions} value={appearance} onChange={setAppearance} />
      </View>
      {me.email ? (
        <View style={styles.row}>
          <SwitchRow
            label="E-mail me about answers"
            description="Only those still unseen after 10 minutes"
            value={pendingEmailOnAnswers ?? me.emailOnAnswers}
            onValueChange={saveEmailOnAnswers}
          />
        </View>
      ) : null}
    </SettingsSection>
  );
}
