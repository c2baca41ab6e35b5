import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { describeError } from '@/lib/api/api-error';
import { usePreference } from '@/lib/preferences/use-preference';
import { useActions } from '@/lib/runtime/use-actions';
import { useMe } from '@/lib/session/session-hooks';
import { SegmentedTabs, type TabOption } from '@/ui/segmented-tabs';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import type { AppearanceSetting } from '@/ui/theme/theme';
import { useToast } from '@/ui/toast';

import { useStyles } from './preferences-section.styles';
import { SettingsSection } from './settings-section';

const appearanceOptions: TabOption<AppearanceSetting>[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function PreferencesSection(): ReactNode {
  const styles = useStyles();
  const actions = useActions();
  const me = useMe();
  const showToast = useToast();
  const [appearance, setAppearance] = usePreference('appearance');
  const [pendingEmailOnAnswers, setPendingEmailOnAnswers] = useState<boolean | null>(null);

  async function saveEmailOnAnswers(emailOnAnswers: boolean): Promise<void> {
    if (pendingEmailOnAnswers !== null) return;
    setPendingEmailOnAnswers(emailOnAnswers);
    try {
      await actions.updateProfile({ emailOnAnswers });
    } catch (error) {
      showToast(describeError(error));
    } finally {
      setPendingEmailOnAnswers(null);
    }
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
            description="Only if you haven’t seen them after ten minutes."
            value={pendingEmailOnAnswers ?? me.emailOnAnswers}
            onValueChange={saveEmailOnAnswers}
          />
        </View>
      ) : null}
    </SettingsSection>
  );
}
