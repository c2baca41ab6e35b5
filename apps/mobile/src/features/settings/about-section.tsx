import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { useOpenLegalPage } from '@/components/use-open-legal-page';
import { useOpenLink } from '@/components/use-open-link';
import { useServerConfig } from '@/lib/config/use-server-config';
import { ListRow } from '@/ui/list-row';

import { SettingsSection } from './settings-section';

export function AboutSection(): ReactNode {
  const openLegalPage = useOpenLegalPage();
  const openLink = useOpenLink();
  const contactEmail = useServerConfig().data?.contactEmail;
  return (
    <SettingsSection title="About">
      <ListRow
        role="link"
        title="Terms"
        icon={FileText}
        chevron
        onPress={() => openLegalPage('terms')}
      />
      <ListRow
        role="link"
        title="Privacy notice"
        icon={ShieldCheck}
        chevron
        onPress={() => openLegalPage('privacy')}
      />
      {contactEmail ? (
        <ListRow
          role="link"
          title="Contact us"
          subtitle={contactEmail}
          icon={Mail}
          chevron
          onPress={() => openLink(`mailto:${contactEmail}`)}
        />
      ) : null}
    </SettingsSection>
  );
}
