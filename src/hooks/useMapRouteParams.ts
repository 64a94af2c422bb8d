import { type Dispatch, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '@/api/notFoundError';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import type { MapAction } from '@/domain/mapState';
import type { TabScreenProps } from '@/navigation/types';
import { loadSavedPlace } from '@/services/map/placeSearch';

/** Applies `category` and `placeId`, then clears them, so that the same link works twice. */
export function useMapRouteParams(
  { navigation, route }: TabScreenProps<'Map'>,
  dispatch: Dispatch<MapAction>,
): void {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const { category, placeId } = route.params ?? {};

  useEffect(() => {
    if (category) {
      dispatch({ type: 'selectCategory', category });
      dispatch({ type: 'recenter' });
      navigation.setParams({ category: undefined });
    }
  }, [category, dispatch, navigation]);

  useEffect(() => {
    if (placeId) {
      loadSavedPlace(services, placeId).then(
        (place) => dispatch({ type: 'openSavedPlace', place }),
        (error: unknown) =>
          showToast({
            message: t(isNotFoundError(error) ? 'content.unavailable' : 'map.placeLoadFailed'),
          }),
      );
      navigation.setParams({ placeId: undefined });
    }
  }, [placeId, dispatch, navigation, services, showToast, t]);
}
