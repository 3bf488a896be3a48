import {createPresetActions} from '../stores/concert/presetActions';
import {createFeatureStoreHook} from './createFeatureStoreHook';

export const usePresetActions = createFeatureStoreHook(createPresetActions);
