import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { NativeDateTimeInput } from '@/components/NativeDateTimeInput';
import { documentFilePicker } from '@/services/documentFilePicker';
import { systemSharing } from '@/services/systemSharing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({ uri: `${directory}/${name}`, create() {}, write() {} })),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

it('returns a picked file as a FormData file reference', async () => {
  const assets = [{ uri: 'file:///a', name: 'games.csv', mimeType: 'text/csv', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  expect(await documentFilePicker.pickFile()).toEqual({
    uri: 'file:///a',
    name: 'games.csv',
    type: 'text/csv',
  });
});

it('returns null when file picking is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await documentFilePicker.pickFile()).toBeNull();
});

it('keeps a shared file inside the cache directory', async () => {
  await systemSharing.shareFile({ name: '../A/B.csv', contents: '', mimeType: 'text/csv' });
  expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toBe('file:///cache/..-A-B.csv');
});

it('passes on the date chosen in the platform picker', async () => {
  const onChange = jest.fn();
  const kickoff = new Date('2026-11-08T18:00:00Z');
  render(
    <NativeDateTimeInput accessibilityLabel="Kickoff" value={new Date(0)} onChange={onChange} />,
  );

  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText('Kickoff'), 'valueChange', {}, kickoff);
  } else {
    fireEvent.press(await screen.findByRole('button', { name: /^Kickoff date/ }));
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0].onValueChange!({} as never, kickoff);
  }

  expect(onChange).toHaveBeenCalledWith(kickoff);
});
