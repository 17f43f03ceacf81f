import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../hooks/useAdapters';
import { useToast } from '../../hooks/useToast';

const POSITION_TIMEOUT_MS = 20_000;

/** Resolves to `null` on failure. Without a satellite fix, the system's request can stay pending indefinitely. */
function readPosition(location) {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    location
      .getPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeoutId));
  });
}

/**
 * `requestPosition()` asks for the permission if needed, and resolves to `{ lat, lng, accuracyM }`, or to `null` after
 * telling the user why not. `permission` is `null` until it has been read.
 */
export function useDeviceLocation() {
  const { t } = useTranslation('map');
  const { appState, location } = useAdapters();
  const { showError } = useToast();
  const [permission, setPermission] = useState(null);
  const [isLocating, setIsLocating] = useState(false);

  useEffect(() => {
    const refreshPermission = () => location.getPermission().then(setPermission);
    refreshPermission();
    return appState.subscribe(refreshPermission);
  }, [appState, location]);

  async function requestPosition() {
    const currentPermission = permission === 'granted' ? permission : await location.requestPermission();
    setPermission(currentPermission);
    if (currentPermission !== 'granted') {
      showError(t('location.denied'));
      return null;
    }
    setIsLocating(true);
    const position = await readPosition(location);
    setIsLocating(false);
    if (!position) {
      showError(t('location.unavailable'));
    }
    return position;
  }

  return {
    permission,
    isAvailable: permission === 'granted' || permission === 'undetermined',
    isLocating,
    requestPosition,
  };
}
