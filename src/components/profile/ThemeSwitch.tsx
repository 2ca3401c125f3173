import { PillSwitch } from '@/components/ui/PillSwitch';
import { usePreferencesStore } from '@/store/preferences';

const OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemeSwitch() {
  const { themePreference, setThemePreference } = usePreferencesStore();
  return (
    <PillSwitch
      label="Theme"
      options={OPTIONS}
      value={themePreference}
      onChange={setThemePreference}
    />
  );
}
