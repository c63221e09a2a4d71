import type { Control } from 'react-hook-form';

import type { PlacemarkFormValues, ValidPlacemarkValues } from '@services/placemarks/placemarkForm';

export type PlacemarkFormControl = Control<PlacemarkFormValues, unknown, ValidPlacemarkValues>;
