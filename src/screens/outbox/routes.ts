import UnsentChangesScreen from './UnsentChangesScreen';

export const OUTBOX_ROUTES = { UnsentChanges: UnsentChangesScreen };
