import PlacemarkDetailScreen from './detail/PlacemarkDetailScreen';
import PlacemarkEditorScreen from './editor/PlacemarkEditorScreen';
import PositionPickerScreen from './editor/PositionPickerScreen';

/** The screens of this area that any tab can push, by route name. */
export const PLACEMARK_ROUTES = {
    PlacemarkDetail: PlacemarkDetailScreen,
    PlacemarkEditor: PlacemarkEditorScreen,
    PositionPicker: PositionPickerScreen,
};
