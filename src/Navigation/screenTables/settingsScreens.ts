import { CreditsScreen } from '../../screens/settings/CreditsScreen';
import { LanguagePickerScreen } from '../../screens/settings/LanguagePickerScreen';
import { LicenseScreen } from '../../screens/settings/LicenseScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { TermsScreen } from '../../screens/settings/TermsScreen';
import { YourDataScreen } from '../../screens/settings/YourDataScreen';
import type { SettingsRoutes } from '../routeParams/settingsRoutes';
import type { ScreenTable } from '../screenTable';

export const settingsScreens: ScreenTable<SettingsRoutes> = {
  Credits: { component: CreditsScreen, access: 'free' },
  LanguagePicker: { component: LanguagePickerScreen, access: 'free' },
  License: { component: LicenseScreen, access: 'free' },
  Privacy: { component: PrivacyScreen, access: 'free' },
  Settings: { component: SettingsScreen, access: 'free' },
  Terms: { component: TermsScreen, access: 'free' },
  YourData: { component: YourDataScreen, access: 'free' },
};
