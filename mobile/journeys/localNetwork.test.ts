import { Platform } from 'react-native';

import { emailOf, newPhone, see, sleep } from '../testing';

test('a server that cannot be reached names the Local Network setting, on an iPhone', async () => {
  const phone = await newPhone({ blockedPaths: /./ });
  await phone.signIn(emailOf('ann'));
  await see(Platform.OS === 'ios' ? /Local Network/ : /This needs a connection/);
});

if (Platform.OS === 'ios') {
  test('a first sign-in that the Local Network prompt held up goes on once it is allowed', async () => {
    const phone = await newPhone({ blockedPaths: /./ });
    await phone.signIn(emailOf('ann'));
    phone.setAppState('inactive');
    await sleep(700);
    phone.hardware.blockedPaths = null;
    phone.setAppState('active');
    await see('Companies');
  });
}
