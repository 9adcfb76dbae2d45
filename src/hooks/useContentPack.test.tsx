import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n, initializeI18n } from '../data/content/i18n/createI18n';
import { useContentPack } from './useContentPack';

test('all callers share one content pack', async () => {
  const i18n = createI18n();
  await initializeI18n(i18n, 'en');
  const wrapper = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;

  const { result } = renderHook(() => [useContentPack(), useContentPack()], { wrapper });

  expect(result.current[0]).toBe(result.current[1]);
});
