export type SettingsRoutes = {
  Settings: undefined;
  LanguagePicker: undefined;
  YourData: undefined;
  Privacy: undefined;
  Terms: undefined;
  Credits: undefined;
  License: { name: string; text: string };
};
