import UnsentChangesScreen from './UnsentChangesScreen';

/** The screens of this area that any tab can push, by route name. */
export const OUTBOX_ROUTES = { UnsentChanges: UnsentChangesScreen };
