import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StateMessage } from '../../components/StateMessage';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Telltale" hasBackButton>
      <ScrollContent>
        <StateMessage
          icon="compass-off-outline"
          title="Nothing here"
          body="That link doesn’t lead to a screen in Telltale."
          action={{ label: 'Go to the Dashboard', onPress: () => router.dismissTo('/') }}
        />
      </ScrollContent>
    </Screen>
  );
}
