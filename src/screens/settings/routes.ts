import FarmSetupScreen from '../onboarding/FarmSetupScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import MembersScreen from './MembersScreen';
import PasskeysScreen from './PasskeysScreen';
import ProfileScreen from './ProfileScreen';

/** The screens of this area that any tab can push, by route name. */
export const SETTINGS_ROUTES = {
    DeleteAccount: DeleteAccountScreen,
    FarmSetup: FarmSetupScreen,
    Members: MembersScreen,
    Passkeys: PasskeysScreen,
    Profile: ProfileScreen,
};
