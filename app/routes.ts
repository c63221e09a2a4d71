import type { ComponentType } from 'react';

import type { NavigatorScreenParams } from '@react-navigation/native';

import ChatListScreen from '@screens/chat/ChatListScreen';
import { CHAT_ROUTES } from '@screens/chat/routes';
import { FRIEND_ROUTES } from '@screens/friends/routes';
import { MACHINE_ROUTES } from '@screens/machines/routes';
import MapScreen from '@screens/map/MapScreen';
import AccountLoadingScreen from '@screens/onboarding/AccountLoadingScreen';
import DepartureScreen from '@screens/onboarding/DepartureScreen';
import ProviderScreen from '@screens/onboarding/ProviderScreen';
import SignInCodeScreen from '@screens/onboarding/SignInCodeScreen';
import SignInScreen from '@screens/onboarding/SignInScreen';
import WelcomeScreen from '@screens/onboarding/WelcomeScreen';
import { OUTBOX_ROUTES } from '@screens/outbox/routes';
import PlacemarkListScreen from '@screens/placemarks/PlacemarkListScreen';
import { PLACEMARK_ROUTES } from '@screens/placemarks/routes';
import MoreScreen from '@screens/settings/MoreScreen';
import { SETTINGS_ROUTES } from '@screens/settings/routes';
import { TASK_ROUTES } from '@screens/tasks/routes';
import TaskListScreen from '@screens/tasks/TaskListScreen';

/** Screens by route name. The first one is the stack's initial screen. */
export type RouteTable = Record<string, ComponentType<never>>;

export const SIGN_IN_ROUTES = { SignIn: SignInScreen, SignInCode: SignInCodeScreen };

export const ENTRY_ROUTES = {
    departure: { Departure: DepartureScreen },
    loadingFriendships: { AccountLoading: AccountLoadingScreen },
    farmSetup: { Welcome: WelcomeScreen, Provider: ProviderScreen },
};

// Every tab can push these, so a link from a task to its placemark keeps the way back.
const PUSHED_ROUTES = {
    ...CHAT_ROUTES,
    ...FRIEND_ROUTES,
    ...MACHINE_ROUTES,
    ...OUTBOX_ROUTES,
    ...PLACEMARK_ROUTES,
    ...SETTINGS_ROUTES,
    ...TASK_ROUTES,
};

export const TAB_ROUTES = {
    MapTab: { Map: MapScreen, ...PUSHED_ROUTES },
    ChatTab: { ChatList: ChatListScreen, ...PUSHED_ROUTES },
    TasksTab: { TaskList: TaskListScreen, ...PUSHED_ROUTES },
    PlacesTab: { PlacemarkList: PlacemarkListScreen, ...PUSHED_ROUTES },
    MoreTab: { More: MoreScreen, ...PUSHED_ROUTES },
};

export type TabName = keyof typeof TAB_ROUTES;

/** Derives each route's parameters from the StaticScreenProps of its screen. */
type ParamList<Routes> = {
    [Name in keyof Routes]: Routes[Name] extends (props: infer Props) => unknown
        ? Props extends { route: { params: infer Params extends object | undefined } }
            ? Params
            : undefined
        : never;
};

type TabParamList = { [Name in TabName]: NavigatorScreenParams<ParamList<(typeof TAB_ROUTES)[Name]>> | undefined };

declare global {
    namespace ReactNavigation {
        interface RootParamList
            extends
                ParamList<typeof SIGN_IN_ROUTES & typeof ENTRY_ROUTES.farmSetup & typeof PUSHED_ROUTES>,
                TabParamList {}
    }
}
