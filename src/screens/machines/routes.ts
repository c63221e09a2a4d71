import MachineEditorScreen from './MachineEditorScreen';
import MachineListScreen from './MachineListScreen';

/** The screens of this area that any tab can push, by route name. */
export const MACHINE_ROUTES = { Machines: MachineListScreen, MachineEditor: MachineEditorScreen };
