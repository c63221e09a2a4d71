import PlacemarkEditorScreen from './editor/PlacemarkEditorScreen';
import PositionPickerScreen from './editor/PositionPickerScreen';
import PlacemarkDetailScreen from './PlacemarkDetailScreen';

/** The screens of this area that any tab can push, by route name. */
export const PLACEMARK_ROUTES = {
    PlacemarkDetail: PlacemarkDetailScreen,
    PlacemarkEditor: PlacemarkEditorScreen,
    PositionPicker: PositionPickerScreen,
};
