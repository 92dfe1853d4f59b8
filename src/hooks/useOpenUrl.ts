import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from './useToast';

/** Returns a function that opens `url` in the browser, or shows it in a toast if that fails. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  return (url) => Linking.openURL(url).catch(() => showErrorToast(t('about.linkFailed', { url })));
}
