// Choosing a file or a photo with the system's pickers. Each gives null when the user backs out.
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PickedFile } from './types';

export async function pickFile(mimeTypes: string[] = ['*/*']): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
  if (!file) return null;
  const { name, mimeType, uri, file: blob } = file;
  return { name, mimeType: mimeType || 'application/octet-stream', uri, blob };
}

async function openCamera(options: ImagePicker.ImagePickerOptions) {
  // A browser opens its picker only straight from a tap, and asks for the camera itself.
  if (Platform.OS !== 'web' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Error('Allow the camera in the system settings to take a photo.');
  }
  return ImagePicker.launchCameraAsync(options);
}

export async function pickPhoto(source: 'camera' | 'library'): Promise<PickedFile | null> {
  const open = source === 'camera' ? openCamera : ImagePicker.launchImageLibraryAsync;
  const result = await open({
    quality: 0.8,
    // JPEG in place of HEIC, which browsers cannot show.
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const photo = result.assets?.[0];
  if (!photo) return null;
  const { fileName, mimeType, uri, file: blob } = photo;
  return { name: fileName ?? 'photo.jpg', mimeType: mimeType ?? 'image/jpeg', uri, blob };
}
