import { registerApp } from '@app/registerApp';
import { createNativePlatform } from '@platform/native/createNativePlatform';

import DemoSignIn from '../demo/DemoSignIn';

registerApp({ ...createNativePlatform(), SignInFooter: DemoSignIn });
