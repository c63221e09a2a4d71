import TaskDetailScreen from './TaskDetailScreen';
import TaskEditorScreen from './TaskEditorScreen';

/** The screens of this area that any tab can push, by route name. */
export const TASK_ROUTES = { TaskDetail: TaskDetailScreen, TaskEditor: TaskEditorScreen };
