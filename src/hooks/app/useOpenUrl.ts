import { useTranslation } from 'react-i18next';
import { useToast } from '../feedback/useToast';
import { useDevice } from './useDevice';

export function useOpenUrl() {
  const { t } = useTranslation();
  const { system } = useDevice();
  const showToast = useToast();

  return function openUrl(url: string): Promise<void> {
    return system
      .openUrl(url)
      .catch(() => showToast(t('states.noBrowser', { url }), 'bad'));
  };
}
