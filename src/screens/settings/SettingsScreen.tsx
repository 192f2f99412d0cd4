import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { AboutSection } from './AboutSection';
import { AlarmSection } from './AlarmSection';
import { DeleteAllSection } from './DeleteAllSection';
import { DisplaySection } from './DisplaySection';
import { EngineLimitsSection } from './EngineLimitsSection';
import { PermissionsSection } from './PermissionsSection';
import { UnitsSection } from './UnitsSection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <ScrollContent>
        <UnitsSection />
        <EngineLimitsSection />
        <AlarmSection />
        <DisplaySection />
        <PermissionsSection />
        <AboutSection />
        <DeleteAllSection />
      </ScrollContent>
    </Screen>
  );
}
