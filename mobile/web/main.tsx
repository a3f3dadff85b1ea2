import './zodSettings';
import './controls';

import NetInfo from '@react-native-community/netinfo';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';

import { App } from '@/App';
import { device } from '@/platform/device';

import { Notice } from './Notice';
import { keepOfflineCopy, switchToNewRelease } from './offlineCopy';
import { runInOneTab } from './singleTab';

const root = createRoot(document.getElementById('root')!);

// Without this, the tabs that are not open stay in reach of the Tab key.
enableScreens();

// Where a browser has navigator.connection, NetInfo ignores these two, and can miss the change.
for (const event of ['online', 'offline']) addEventListener(event, () => NetInfo.refresh());

runInOneTab({
  async start() {
    if (await switchToNewRelease()) return;
    root.render(<App />);
    keepOfflineCopy().catch(error => console.warn('The app will not open offline.', error));
  },
  stop: () => device.stop(),
  showOpenElsewhere: moveHere =>
    root.render(
      <Notice
        icon="tab"
        title="Open in another tab"
        message="The app runs in one tab at a time. Your saved changes move with it."
        action={{ label: 'Use here', onPress: moveHere }}
      />,
    ),
}).catch((error: Error) =>
  root.render(
    <Notice
      icon="alert-circle-outline"
      title="This browser cannot store the app’s data"
      message={`Allow site data for this address, or free some space. ${error.message}`}
      action={{ label: 'Try again', onPress: () => location.reload() }}
    />,
  ),
);
