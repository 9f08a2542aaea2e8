import type { Files, UploadFile } from '@/platform/types';

function chooseFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function buildUploadFile(file: File): UploadFile {
  return {
    name: file.name,
    buildFormData(fieldName) {
      const formData = new FormData();
      formData.append(fieldName, file);
      return formData;
    },
  };
}

export function createBrowserFiles(requestCameraPermission: () => Promise<boolean>): Files {
  return {
    async pickMenuFile() {
      const file = await chooseFile('');
      return file && buildUploadFile(file);
    },
    async pickPhoto(source) {
      if (source === 'camera' && !(await requestCameraPermission())) {
        return { status: 'permission_denied' };
      }
      const file = await chooseFile('image/*');
      if (file === null) return { status: 'cancelled' };
      return {
        status: 'picked',
        file: buildUploadFile(file),
        previewUri: URL.createObjectURL(file),
      };
    },
    async shareCsvFile(name, content) {
      const href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },
  };
}
