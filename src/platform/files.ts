import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import type { Files, PhotoPickResult, PhotoSource, UploadFile } from './types';

const MAX_PHOTO_WIDTH = 1600;
const JPEG_QUALITY = 0.8;

function buildUploadFile(part: { uri: string; name: string; type: string }): UploadFile {
  return {
    name: part.name,
    buildFormData(fieldName) {
      const formData = new FormData();
      // React Native streams a part from its `uri`; the DOM's FormData type does not declare that.
      formData.append(fieldName, part as unknown as Blob);
      return formData;
    },
  };
}

async function pickMenuFile(): Promise<UploadFile | null> {
  // Android's file providers disagree on the MIME type of a CSV file, so every type is offered.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  return buildUploadFile({ uri: asset.uri, name: asset.name, type: 'application/octet-stream' });
}

/** Converts HEIC, which the server does not decode, and shrinks the upload. Returns a file URI. */
async function convertToJpeg({ uri, width }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (width > MAX_PHOTO_WIDTH) context.resize({ width: MAX_PHOTO_WIDTH });
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return result.uri;
}

async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  // The system photo picker needs no permission.
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { status: 'permission_denied' };
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launchPicker({ mediaTypes: ['images'] });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const uri = await convertToJpeg(asset);
  const file = buildUploadFile({ uri, name: 'photo.jpg', type: 'image/jpeg' });
  return { status: 'picked', file, previewUri: uri };
}

async function shareCsvFile(name: string, content: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export const deviceFiles: Files = { pickMenuFile, pickPhoto, shareCsvFile };
