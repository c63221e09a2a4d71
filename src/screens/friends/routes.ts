import AddFriendScreen from './AddFriendScreen';
import FriendsScreen from './FriendsScreen';

/** The screens of this area that any tab can push, by route name. */
export const FRIEND_ROUTES = { Friends: FriendsScreen, AddFriend: AddFriendScreen };
