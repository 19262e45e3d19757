import BookOpenText from 'lucide-react-native/icons/book-open-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { Card, CardList } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { TabHeader } from '@/components/ui/Headers';
import { LevelThresholds } from '@/components/ui/LevelThresholds';
import { Notice } from '@/components/ui/Notice';
import { PinnedHeader, ScrollContent, TabScreen } from '@/components/ui/Screen';
import { createSegmentOptions, SegmentedControl } from '@/components/ui/SegmentedControl';
import { Toggle } from '@/components/ui/Toggle';
import { useServices } from '@/context/servicesContext';
import { SPEED_UNIT_LABELS } from '@/domain/formatting';
import { THEME_SETTINGS } from '@/domain/settings';
import { describeLastBackup, describeStorage } from '@/domain/storageText';
import { SPEED_UNITS } from '@/domain/types';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import type { TabScreenProps } from '@/navigation/routes';
import { useSettingsStore } from '@/stores/settingsStore';

const THEME_OPTIONS = createSegmentOptions(THEME_SETTINGS, {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
});
const SPEED_OPTIONS = createSegmentOptions(SPEED_UNITS, SPEED_UNIT_LABELS);

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { haptics, isExcludedFromBackup } = useServices();
  const settings = useSettingsStore();
  const updateSettings = useUpdateSettings();
  return (
    <TabScreen>
      <PinnedHeader>
        <TabHeader title="Settings" />
      </PinnedHeader>
      <ScrollContent>
        <Card>
          <Field label="Theme">
            <SegmentedControl
              label="Theme"
              options={THEME_OPTIONS}
              value={settings.theme}
              onChange={(theme) => updateSettings({ theme })}
            />
          </Field>
          <Field label="Speed shown first">
            <SegmentedControl
              label="Speed shown first"
              options={SPEED_OPTIONS}
              value={settings.primarySpeed}
              onChange={(primarySpeed) => updateSettings({ primarySpeed })}
            />
          </Field>
        </Card>
        <Card>
          <Toggle
            label="Haptics"
            description={
              haptics.isSupported
                ? 'When off, the screen flashes instead.'
                : 'This device has none, so the screen flashes.'
            }
            value={settings.hapticsOn}
            onChange={(hapticsOn) => updateSettings({ hapticsOn })}
          />
          <Toggle
            label="Show live score"
            description="Turn off to hide it from the child."
            value={settings.isLiveScoreVisible}
            onChange={(isLiveScoreVisible) => updateSettings({ isLiveScoreVisible })}
          />
        </Card>
        <Card>
          <Field label="Reading levels">
            <LevelThresholds />
          </Field>
        </Card>
        <CardList>
          <ActionRow
            title="Scoring guide"
            icon={BookOpenText}
            onPress={() => navigation.navigate('ScoringGuide')}
          />
          <ActionRow
            title="New school year"
            subtitle="Move students up or archive them."
            icon={GraduationCap}
            onPress={() => navigation.navigate('Promotion')}
          />
        </CardList>
        <Notice
          icon={ShieldCheck}
          title="Where your records live"
          message={describeStorage(isExcludedFromBackup)}
        />
        <CardList>
          <ActionRow
            title="Save a backup"
            subtitle={describeLastBackup(settings.lastBackupAt)}
            icon={HardDriveDownload}
            onPress={() => navigation.navigate('Backup')}
          />
          <ActionRow
            title="Restore from a backup"
            icon={HardDriveUpload}
            onPress={() => navigation.navigate('Restore')}
          />
          <ActionRow
            isDestructive
            title="Delete All Data"
            icon={Trash2}
            onPress={() => navigation.navigate('DeleteAllData')}
          />
        </CardList>
      </ScrollContent>
    </TabScreen>
  );
}
