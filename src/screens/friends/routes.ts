/** The screens of this area that any tab can push, by route name. */
export const FRIEND_ROUTES = {};
