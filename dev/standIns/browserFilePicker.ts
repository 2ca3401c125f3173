import type { FilePicker } from '@/services/services';
import { getDocumentAsync } from 'expo-document-picker';

/** A browser's FormData uploads a File, not React Native's file reference. */
export const browserFilePicker: FilePicker = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    return assets?.[0]?.file ?? null;
  },
};
