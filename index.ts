import { registerApp } from '@app/registerApp';
import { createNativePlatform } from '@platform/native/createNativePlatform';

registerApp(createNativePlatform());
