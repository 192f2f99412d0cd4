import { type ReactElement, useState } from 'react';

import type { Message } from '../../components/Message';
import { navigateBack, Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StateMessage } from '../../components/StateMessage';
import { useStoreValue } from '../../hooks/useStoreValue';
import { isWriteFailing } from '../../store/storageState';
import { UnavailableDatabaseMessage } from './UnavailableDatabaseMessage';

const WRITE_FAILING_MESSAGE: Message = {
  icon: 'content-save-alert-outline',
  tone: 'warning',
  title: 'Can’t save to this phone',
  body: 'Free up some storage and leave Telltale running: it holds your changes and saves them as soon as it can.',
};

const SAVED_MESSAGE: Message = {
  icon: 'check-circle-outline',
  tone: 'success',
  title: 'Everything is saved',
  body: 'Your trips, pins and settings are stored on this phone.',
};

const DELETED_MESSAGE: Message = {
  ...SAVED_MESSAGE,
  title: 'Saved data deleted',
  body: 'Telltale has started afresh, and can save trips and pins again.',
};

export function SavedDataScreen(): ReactElement {
  const databaseStatus = useStoreValue('storage', (state) => state.databaseStatus);
  const isFailing = useStoreValue('storage', isWriteFailing);
  const [workingMessage, setWorkingMessage] = useState(SAVED_MESSAGE);
  return (
    <Screen title="Saved data" hasBackButton>
      <ScrollContent>
        {databaseStatus === 'unreadable' || databaseStatus === 'newerSchema' ? (
          <UnavailableDatabaseMessage
            status={databaseStatus}
            onDeleted={() => setWorkingMessage(DELETED_MESSAGE)}
          />
        ) : (
          <StateMessage
            {...(isFailing ? WRITE_FAILING_MESSAGE : workingMessage)}
            action={{ label: 'Continue', onPress: navigateBack }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
